import { useWindowDimensions } from "react-native";

import type { PreviewApi } from "../preview-api-types";

const SCREEN_SIZE = { width: 390, height: 844 };
const BEZEL_AND_MARGIN_PX = 56;

/** An iframe gives the app a window of its own, so sheets and dimensions respect the frame. */
export function PhoneFrame({ onLoad }: { onLoad: (phone: PreviewApi | undefined) => void }) {
  const { height } = useWindowDimensions();
  const scale = Math.min(1, height / (SCREEN_SIZE.height + BEZEL_AND_MARGIN_PX));

  return (
    <div
      style={{ scale }}
      className="relative shrink-0 rounded-[60px] bg-[black] p-2.5 shadow-2xl outline outline-2 outline-brand-tint"
    >
      <iframe
        title="Daycatch"
        src={window.location.href}
        allow="microphone; clipboard-read; clipboard-write"
        onLoad={(event) => onLoad(event.currentTarget.contentWindow?.daycatchPreview)}
        style={SCREEN_SIZE}
        className="rounded-[50px] bg-canvas"
      />
      <div className="pointer-events-none absolute inset-0 flex flex-col items-center justify-between pb-[18px] pt-[21px]">
        <div className="h-[35px] w-[120px] rounded-pill bg-[black]" />
        <div className="h-[5px] w-[134px] rounded-pill bg-[white]" />
      </div>
    </div>
  );
}
