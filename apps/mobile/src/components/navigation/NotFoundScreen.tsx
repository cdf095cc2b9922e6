import { useRouter } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";

import { ActionButton } from "~/components/ui/ActionButton";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StateMessage } from "~/components/ui/StateMessage";
import { useHomePath } from "~/hooks/useHomePath";

export function NotFoundScreen() {
  const router = useRouter();
  const homePath = useHomePath();

  return (
    <ScreenFrame>
      <StateMessage
        icon={Unlink}
        title="That link doesn’t work"
        message="It may be incomplete or out of date."
      >
        <ActionButton label="Open Daycatch" onPress={() => router.replace(homePath)} />
      </StateMessage>
    </ScreenFrame>
  );
}
