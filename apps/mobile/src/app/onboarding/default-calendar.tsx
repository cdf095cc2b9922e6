export { DefaultCalendarStep as default } from "~/components/onboarding/DefaultCalendarStep";
