import { useRouter } from "expo-router";
import MicOff from "lucide-react-native/icons/mic-off";

import { ActionButton } from "~/components/ui/ActionButton";
import { OpenSettingsButton } from "~/components/ui/PermissionNotice";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StateMessage } from "~/components/ui/StateMessage";
import { CaptureHeader } from "./CaptureHeader";

export function MicrophoneDeniedScreen() {
  const router = useRouter();
  return (
    <ScreenFrame
      header={<CaptureHeader title="Voice" />}
      footer={
        <>
          <OpenSettingsButton />
          <ActionButton
            label="Type it instead"
            variant="secondary"
            onPress={() => router.replace("/capture/text")}
          />
        </>
      }
    >
      <StateMessage
        icon={MicOff}
        tone="warning"
        title="The microphone is off"
        message="Allow it in Settings to add events by voice. Daycatch only listens while you record."
      />
    </ScreenFrame>
  );
}
