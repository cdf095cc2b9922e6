import { createClient, type Client } from "../../apps/mobile/src/api/generated/client";
import { getStackUrl } from "./stack";

export * as api from "../../apps/mobile/src/api/generated";
export type { Client };

export function createApiClient(token?: string): Client {
  const client = createClient({ baseUrl: getStackUrl("API"), auth: token, throwOnError: true });
  // The client throws the parsed response body, which has no stack and names no request.
  client.interceptors.error.use((error, response: Response | undefined, request) => {
    if (!response || error instanceof Error) return error;
    const { method, url } = request;
    return new Error(`${method} ${url} answered ${response.status}: ${JSON.stringify(error)}`);
  });
  return client;
}
