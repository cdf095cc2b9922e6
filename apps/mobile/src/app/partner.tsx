export { PartnerScreen as default } from "~/components/partner/PartnerScreen";
