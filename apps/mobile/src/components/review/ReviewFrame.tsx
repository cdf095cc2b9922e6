import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ComponentProps } from "react";

import { IconButton } from "~/components/ui/IconButton";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StackHeader } from "~/components/ui/StackHeader";

interface ReviewFrameProps extends Omit<ComponentProps<typeof ScreenFrame>, "header"> {
  hasHeader?: boolean;
  onOpenMenu?: () => void;
}

export function ReviewFrame({ hasHeader = true, onOpenMenu, ...frameProps }: ReviewFrameProps) {
  const menuButton = onOpenMenu && (
    <IconButton icon={Ellipsis} label="More actions" onPress={onOpenMenu} />
  );
  return (
    <ScreenFrame
      header={hasHeader && <StackHeader title="Review" trailing={menuButton} />}
      contentClassName="gap-4"
      {...frameProps}
    />
  );
}
