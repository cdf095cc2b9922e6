export { TextCaptureScreen as default } from "~/components/capture/TextCaptureScreen";
