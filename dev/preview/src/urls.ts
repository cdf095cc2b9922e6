function buildLocalUrl(port: number): string {
  return `${window.location.protocol}//${window.location.hostname}:${port}`;
}

export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? buildLocalUrl(8000);
export const FAKES_URL = process.env.EXPO_PUBLIC_FAKES_URL ?? buildLocalUrl(8100);
