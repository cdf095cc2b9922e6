export { ConnectStep as default } from "~/components/onboarding/ConnectStep";
