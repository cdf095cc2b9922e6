import { useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useDeviceServices } from "~/device/DeviceServicesContext";
import { uploadCapture } from "./capture-uploads";
import { useReceivedShareStore } from "./received-share-store";
import { saveSharedContent } from "./share-intake";

/** Saves content from the system share sheet, starts its upload and shows the confirmation. */
export function useShareIntake(): void {
  const services = useDeviceServices();
  const router = useRouter();
  const { content, clear } = services.useShareIntent();

  const receiveContent = useEffectEvent(async () => {
    if (content === null) return;
    const share = await saveSharedContent(services, content);
    clear();
    for (const { id } of share.captures) void uploadCapture(services, id);
    useReceivedShareStore.setState({ share });
    router.navigate("/shared");
  });

  // iOS reports one share twice, for its URL and for the app becoming active, so compare by value.
  const serializedContent = JSON.stringify(content);
  useEffect(() => void receiveContent(), [serializedContent]);
}
