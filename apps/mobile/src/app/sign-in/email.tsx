export { EmailScreen as default } from "~/components/sign-in/EmailScreen";
