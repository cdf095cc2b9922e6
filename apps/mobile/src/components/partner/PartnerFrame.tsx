import type { ComponentProps } from "react";

import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StackHeader } from "~/components/ui/StackHeader";

export function PartnerFrame(
  frameProps: Pick<ComponentProps<typeof ScreenFrame>, "footer" | "onRefresh" | "children">,
) {
  return (
    <ScreenFrame
      header={<StackHeader title="Partner" />}
      contentClassName="gap-5"
      {...frameProps}
    />
  );
}
