import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import ScanText from "lucide-react-native/icons/scan-text";
import { View } from "react-native";

import { ActionButton } from "~/components/ui/ActionButton";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { OpenSettingsButton } from "~/components/ui/PermissionNotice";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StateMessage } from "~/components/ui/StateMessage";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { useMediaPicker, type PickerName } from "~/hooks/useMediaPicker";
import { useSubmitCapture } from "~/hooks/useSubmitCapture";
import { CaptureHeader } from "./CaptureHeader";
import { CaptureProgressScreen } from "./CaptureProgressScreen";
import { MediaPreview } from "./MediaPreview";
import { PreviewFrame } from "./PreviewFrame";
import { SaveErrorBanner } from "./SaveErrorBanner";

const PICKERS = {
  camera: {
    icon: Camera,
    label: "Take a photo",
    restartLabel: "Retake",
    errorTitle: "Couldn’t use the camera",
  },
  library: {
    icon: Images,
    label: "Choose from library",
    restartLabel: "Replace",
    errorTitle: "Couldn’t open that photo",
  },
  document: {
    icon: FileText,
    label: "Choose a file",
    restartLabel: "Replace",
    errorTitle: "Couldn’t open that file",
  },
};

export function PhotoCaptureScreen() {
  const submission = useSubmitCapture();
  const { openPicker, lastPickerName, isPicking, isError, isCameraDenied } = useMediaPicker(
    (file, pickerName) =>
      submission.mutate({ source: pickerName === "document" ? "file" : "photo", file }),
  );
  const lastPicker = PICKERS[lastPickerName];

  if (submission.isSuccess && "file" in submission.variables) {
    const { source, file } = submission.variables;
    const reopenPicker = () => {
      submission.reset();
      openPicker(lastPickerName);
    };
    return (
      <CaptureProgressScreen
        title={source === "file" ? "File" : "Photo"}
        captureId={submission.data}
        source={source}
        restart={{ label: lastPicker.restartLabel, icon: lastPicker.icon, onPress: reopenPicker }}
        renderPreview={(isInProgress) => (
          <MediaPreview source={source} file={file} isScanning={isInProgress} />
        )}
      />
    );
  }

  const getButtonProps = (pickerName: PickerName) => ({
    label: PICKERS[pickerName].label,
    icon: PICKERS[pickerName].icon,
    loading: pickerName === lastPickerName && (isPicking || submission.isPending),
    onPress: () => openPicker(pickerName),
  });

  return (
    <ScreenFrame
      header={<CaptureHeader title="Photo" />}
      footer={
        <>
          {isCameraDenied ? (
            <OpenSettingsButton variant="secondary" />
          ) : (
            <ActionButton {...getButtonProps("camera")} />
          )}
          <ActionButton
            {...getButtonProps("library")}
            variant={isCameraDenied ? "primary" : "secondary"}
          />
          <ActionButton {...getButtonProps("document")} variant="text" size="compact" />
        </>
      }
      contentClassName="gap-3"
    >
      <OfflineBanner detail="We’ll read it when you’re back online" />
      {isError && (
        <StatusBanner
          tone="danger"
          icon={CircleAlert}
          title={lastPicker.errorTitle}
          message="Try again, or choose another one."
        />
      )}
      {submission.isError && (
        <SaveErrorBanner onRetry={() => submission.mutate(submission.variables)} />
      )}
      <PreviewFrame>
        <View className="px-2 pb-4">
          {isCameraDenied ? (
            <StateMessage
              icon={CameraOff}
              tone="warning"
              title="The camera is off"
              message="Allow it in Settings to snap a flyer, or pick a photo you have."
            />
          ) : (
            <StateMessage
              icon={ScanText}
              title="Snap it, we’ll read it"
              message="A flyer, a letter or a screenshot. PDFs and calendar files work too."
            />
          )}
        </View>
      </PreviewFrame>
    </ScreenFrame>
  );
}
