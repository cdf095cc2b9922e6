// Arranges captures through the API, for tests whose subject is a later step.

import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { expect } from "@playwright/test";

import { api } from "./api";
import { LOCALE } from "./dates";
import type { Parent } from "./parents";

// The first photo or recording also waits for the worker to load its model.
const PROCESSING_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 150;

/** Returns the capture once the worker has nothing more to do for it. */
export async function waitForCapture(
  parent: Parent,
  captureId: string,
): Promise<api.CaptureResponse> {
  const getCapture = async () =>
    (await api.getCapture({ client: parent.client, path: { capture_id: captureId } })).data;
  await expect
    .poll(async () => (await getCapture()).status, {
      timeout: PROCESSING_TIMEOUT_MS,
      intervals: [POLL_INTERVAL_MS],
    })
    .not.toMatch(/^(queued|processing|adding)$/);
  return getCapture();
}

export function captureText(
  parent: Parent,
  text: string,
  fields: Partial<api.CaptureUpload> = {},
): Promise<api.CaptureResponse> {
  return uploadCapture(parent, { source: "text", text, ...fields });
}

export async function captureFile(
  parent: Parent,
  filePath: string,
  fields: Partial<api.CaptureUpload> = {},
): Promise<api.CaptureResponse> {
  const file = new File([new Uint8Array(await readFile(filePath))], path.basename(filePath));
  return uploadCapture(parent, { source: "photo", files: [file], ...fields });
}

/** Adds the selected drafts despite their conflicts, and waits for the result. */
async function addSelectedDrafts(
  parent: Parent,
  capture: api.CaptureResponse,
): Promise<api.CaptureResponse> {
  const drafts = capture.drafts.filter((draft) => draft.selected);
  const body = {
    draftIds: drafts.map((draft) => draft.id),
    seenConflictIds: drafts.flatMap((draft) => draft.conflictIds),
  };
  await api.addDrafts({ client: parent.client, path: { capture_id: capture.id }, body });
  return waitForCapture(parent, capture.id);
}

export async function addEventsFromText(
  parent: Parent,
  text: string,
): Promise<api.CaptureResponse> {
  const capture = await addSelectedDrafts(parent, await captureText(parent, text));
  expect(capture.status).toBe("added");
  return capture;
}

async function uploadCapture(
  parent: Parent,
  fields: Partial<api.CaptureUpload> & Pick<api.CaptureUpload, "source">,
): Promise<api.CaptureResponse> {
  const body = {
    id: randomUUID(),
    capturedAt: new Date().toISOString(),
    locale: LOCALE,
    ...fields,
  };
  await api.createCapture({ client: parent.client, body });
  return waitForCapture(parent, body.id);
}
