import { endSession, useSessionStore } from "~/stores/session-store";
import { parseApiError } from "./api-error";
import { client } from "./generated/client.gen";
import { fetchWithRequestTimeout } from "./timeout-fetch";

const UNAUTHORIZED_STATUS = 401;

/** For requests that bypass the client, such as those of images and audio. */
export function getAuthorizationHeaders(): { Authorization?: string } {
  const { session } = useSessionStore.getState();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

client.interceptors.request.use((request) => {
  const { Authorization } = getAuthorizationHeaders();
  // A request with an `auth` option already has the header, and keeps its token.
  if (Authorization && !request.headers.has("Authorization")) {
    request.headers.set("Authorization", Authorization);
  }
  return request;
});

client.interceptors.error.use((error, response: Response | undefined, request) => {
  if (!response) return error;

  // A late 401 for a previous session's token must not end the current session.
  const hasCurrentToken =
    request.headers.get("Authorization") === getAuthorizationHeaders().Authorization;
  if (response.status === UNAUTHORIZED_STATUS && hasCurrentToken) endSession({ hasExpired: true });
  return parseApiError(response.status, error);
});

export function configureApiClient(baseUrl: string): void {
  client.setConfig({ baseUrl, fetch: fetchWithRequestTimeout });
}
