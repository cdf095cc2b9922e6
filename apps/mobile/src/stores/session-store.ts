import { z } from "zod";
import { create } from "zustand";

import type { DeviceServices } from "~/device/device-services";

const STORAGE_KEY = "session";

const sessionSchema = z.object({ token: z.string(), userId: z.string() });

type Session = z.infer<typeof sessionSchema>;
type SecureStorage = DeviceServices["secureStorage"];

interface SessionState {
  session: Session | null;
  /** True when the server ended the last session, rather than the user. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getUserId(): string | undefined {
  return useSessionStore.getState().session?.userId;
}

export function useUserId(): string | undefined {
  return useSessionStore((state) => state.session?.userId);
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session, hasExpired: false });
}

export function endSession({ hasExpired = false } = {}): void {
  useSessionStore.setState({ session: null, hasExpired });
}

async function readSession(storage: SecureStorage): Promise<Session | null> {
  try {
    return sessionSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? ""));
  } catch {
    // A missing or undecryptable item means that the user must sign in.
    return null;
  }
}

/** Restores the session from `storage` and writes every later change to it. */
export async function startSessionPersistence(storage: SecureStorage): Promise<void> {
  useSessionStore.setState({ session: await readSession(storage) });
  useSessionStore.subscribe(({ session }) => {
    void (session
      ? storage.setItem(STORAGE_KEY, JSON.stringify(session))
      : storage.removeItem(STORAGE_KEY));
  });
}
