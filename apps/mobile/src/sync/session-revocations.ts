import { z } from "zod";

import { hasErrorCode } from "~/api/api-error";
import { deleteSession } from "~/api/generated";
import type { DeviceServices } from "~/device/device-services";

const STORAGE_KEY = "session-revocations";

async function readTokens({ secureStorage }: DeviceServices): Promise<string[]> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  return json === null ? [] : z.array(z.string()).parse(JSON.parse(json));
}

async function updateTokens(
  services: DeviceServices,
  getNewTokens: (tokens: string[]) => string[],
) {
  const tokens = getNewTokens(await readTokens(services));
  await services.secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

/** Until its session is revoked, the server pushes the user's event titles to this phone. */
export function queueRevocation(services: DeviceServices, token: string): Promise<void> {
  return updateTokens(services, (tokens) => [...tokens, token]);
}

/** Rejects while any queued session may still be valid. */
export async function revokeQueuedSessions(services: DeviceServices): Promise<void> {
  for (const token of await readTokens(services)) {
    try {
      await deleteSession({ auth: token });
    } catch (error) {
      if (!hasErrorCode(error, "unauthenticated")) throw error;
    }
    await updateTokens(services, (tokens) => tokens.filter((other) => other !== token));
  }
}
