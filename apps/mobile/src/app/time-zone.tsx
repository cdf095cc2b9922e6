export { TimeZoneScreen as default } from "~/components/settings/TimeZoneScreen";
