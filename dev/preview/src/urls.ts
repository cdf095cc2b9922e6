/** End-to-end tests store their own addresses, so that one build serves servers on any port. */
function resolveUrl(storageKey: string, configuredUrl: string | undefined, defaultPort: number) {
  const { protocol, hostname } = window.location;
  const defaultUrl = `${protocol}//${hostname}:${defaultPort}`;
  return localStorage.getItem(storageKey) ?? configuredUrl ?? defaultUrl;
}

export const API_URL = resolveUrl("preview.apiUrl", process.env.EXPO_PUBLIC_API_URL, 8000);
export const FAKES_URL = resolveUrl("preview.fakesUrl", process.env.EXPO_PUBLIC_FAKES_URL, 8100);
