import CloudOff from "lucide-react-native/icons/cloud-off";

import { useIsOnline } from "~/hooks/useIsOnline";
import { StatusBanner, type StatusBannerProps } from "./StatusBanner";

interface OfflineBannerProps extends Pick<
  StatusBannerProps,
  "detail" | "link" | "action" | "className"
> {
  /** Shows the banner although the device has a connection. */
  isServerUnreachable?: boolean;
}

/** Renders nothing while online. */
export function OfflineBanner({
  detail = "Connect to make changes",
  isServerUnreachable = false,
  ...bannerProps
}: OfflineBannerProps) {
  if (useIsOnline() && !isServerUnreachable) return null;
  return <StatusBanner icon={CloudOff} title="Offline" detail={detail} {...bannerProps} />;
}
