export { PhotoCaptureScreen as default } from "~/components/capture/PhotoCaptureScreen";
