export { VoiceCaptureScreen as default } from "~/components/capture/VoiceCaptureScreen";
