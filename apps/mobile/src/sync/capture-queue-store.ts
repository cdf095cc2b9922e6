import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";

import { zCaptureSource } from "~/api/generated/zod.gen";

// One key per capture: Android limits the size of a value, and a damaged one loses no other.
const KEY_PREFIX = "capture-queue:";

export const FORMAT_VERSION = 1;

const storedCaptureSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: z.string(),
  /** Null for content shared while signed out, which goes to the next user who signs in. */
  userId: z.string().nullable(),
  source: zCaptureSource,
  capturedAt: z.string(),
  locale: z.string(),
  text: z.string().nullable(),
  /** A shared page's title. It is only displayed. */
  title: z.string().nullable(),
  files: z.array(z.object({ name: z.string(), mimeType: z.string() })),
  durationMs: z.number().nullable(),
  /** Why the server refused the capture. `message` is written for the user. */
  error: z.object({ code: z.string(), message: z.string() }).nullable(),
});

export interface QueuedCapture extends z.infer<typeof storedCaptureSchema> {
  /** `queued` waits for a connection or a sign-in, and `retrying` waits until `retryAt`. */
  uploadState: "queued" | "uploading" | "retrying" | "rejected";
  failureCount: number;
  retryAt: number | null;
}

/** The unsent captures of every user of this phone, newest first. */
export const useCaptureQueueStore = create<{ captures: QueuedCapture[] }>(() => ({ captures: [] }));

export function getPayloadKey(captureId: string, fileIndex: number): string {
  return `${captureId}-${fileIndex}`;
}

export function belongsToUser(capture: QueuedCapture, userId: string | undefined): boolean {
  return capture.userId === null || capture.userId === userId;
}

export function findQueuedCapture(captureId: string): QueuedCapture | undefined {
  return useCaptureQueueStore.getState().captures.find(({ id }) => id === captureId);
}

function parseStoredCapture(json: string | null): QueuedCapture[] {
  try {
    const capture = storedCaptureSchema.parse(JSON.parse(json ?? ""));
    const uploadState = capture.error ? "rejected" : "queued";
    return [{ ...capture, uploadState, failureCount: 0, retryAt: null }];
  } catch {
    // A value in another format stays in storage for the app version that can read it.
    return [];
  }
}

function writeCapture(capture: QueuedCapture): Promise<void> {
  const json = JSON.stringify(storedCaptureSchema.parse(capture));
  return AsyncStorage.setItem(KEY_PREFIX + capture.id, json);
}

export async function loadCaptureQueue(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  const captures = entries
    .flatMap(([, json]) => parseStoredCapture(json))
    .sort((first, second) => second.capturedAt.localeCompare(first.capturedAt));
  useCaptureQueueStore.setState({ captures });
}

export async function insertQueuedCapture(capture: QueuedCapture): Promise<void> {
  await writeCapture(capture);
  useCaptureQueueStore.setState(({ captures }) => ({ captures: [capture, ...captures] }));
}

/** Changes the store synchronously, then storage. Does nothing if the capture was removed. */
export async function updateQueuedCapture(
  captureId: string,
  changes: Partial<QueuedCapture>,
): Promise<void> {
  useCaptureQueueStore.setState(({ captures }) => ({
    captures: captures.map((item) => (item.id === captureId ? { ...item, ...changes } : item)),
  }));
  const capture = findQueuedCapture(captureId);
  if (capture) await writeCapture(capture);
}

export async function removeQueuedCapture(captureId: string): Promise<void> {
  useCaptureQueueStore.setState(({ captures }) => ({
    captures: captures.filter(({ id }) => id !== captureId),
  }));
  await AsyncStorage.removeItem(KEY_PREFIX + captureId);
}
