import { useRouter } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Mic from "lucide-react-native/icons/mic";

import type { CaptureSummaryResponse } from "~/api/generated";
import { ActionButton } from "~/components/ui/ActionButton";
import { ButtonRow } from "~/components/ui/ButtonRow";
import { getContentKind, type ContentKind } from "~/utils/capture-sources";
import { RetryCaptureButton } from "./RetryCaptureButton";

interface RecaptureAction {
  label: string;
  icon: LucideIcon;
  path: string;
}

const RECAPTURE_ACTIONS: Partial<Record<ContentKind, RecaptureAction>> = {
  photo: { label: "Take a new photo", icon: Camera, path: "/capture/photo" },
  "voice note": { label: "Record again", icon: Mic, path: "/capture/voice" },
  link: { label: "Use a screenshot", icon: Images, path: "/capture/photo" },
  file: { label: "Use a photo or another file", icon: Images, path: "/capture/photo" },
};

interface FailedCaptureActionsProps {
  capture: CaptureSummaryResponse;
  /** Opens the capture screen at `path`. Defaults to pushing it. */
  onOpenCapture?: (path: string) => void;
}

/** The buttons for the footer of a screen or sheet. */
export function FailedCaptureActions({ capture, onOpenCapture }: FailedCaptureActionsProps) {
  const router = useRouter();
  const openCapture = onOpenCapture ?? router.push;
  const recapture = RECAPTURE_ACTIONS[capture.linkUrl ? "link" : getContentKind(capture.source)];

  return (
    <>
      {recapture && (
        <ActionButton
          label={recapture.label}
          icon={recapture.icon}
          onPress={() => openCapture(recapture.path)}
        />
      )}
      <ButtonRow>
        <RetryCaptureButton capture={capture} />
        <ActionButton
          label="Type it instead"
          className="!px-2"
          variant="secondary"
          onPress={() => openCapture("/capture/text")}
        />
      </ButtonRow>
    </>
  );
}
