import Constants from "expo-constants";

const DEVELOPMENT_API_PORT = 8000;

/**
 * Returns the address from the app config. A build that Metro serves defaults to Metro's host,
 * because `localhost` on a phone is the phone itself.
 */
export function getApiBaseUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl === "string" && apiUrl !== "") return apiUrl.replace(/\/+$/, "");

  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error("EXPO_PUBLIC_API_URL was not set when this app was built");
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
