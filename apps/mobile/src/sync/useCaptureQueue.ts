import { useMemo } from "react";

import type { LocalFile, Recording } from "~/device/device-services";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { discardCapture, saveCapture, type CaptureContent } from "./capture-queue";
import { uploadCapture } from "./capture-uploads";

type CaptureInput =
  | { source: "text"; text: string }
  | { source: "photo" | "file"; file: LocalFile }
  | { source: "voice"; recording: Recording };

interface CaptureQueue {
  /** Resolves to the capture's id once it is saved on the phone. The upload follows by itself. */
  enqueueCapture: (input: CaptureInput) => Promise<string>;
  retryUpload: (captureId: string) => Promise<void>;
  discardCapture: (captureId: string) => Promise<void>;
}

function buildContent(input: CaptureInput): CaptureContent {
  switch (input.source) {
    case "text":
      return input;
    case "voice":
      return {
        source: "voice",
        files: [input.recording.file],
        durationMs: input.recording.durationMs,
      };
    default:
      return { source: input.source, files: [input.file] };
  }
}

export function useCaptureQueue(): CaptureQueue {
  const services = useDeviceServices();

  return useMemo(
    () => ({
      enqueueCapture: async (input) => {
        const { id } = await saveCapture(services, buildContent(input));
        void uploadCapture(services, id);
        return id;
      },
      retryUpload: (captureId) => uploadCapture(services, captureId),
      discardCapture: (captureId) => discardCapture(services, captureId),
    }),
    [services],
  );
}
