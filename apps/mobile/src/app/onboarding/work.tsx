export { WorkStep as default } from "~/components/onboarding/WorkStep";
