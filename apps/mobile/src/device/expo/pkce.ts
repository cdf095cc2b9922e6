import { AuthRequest } from "expo-auth-session";

export const OAUTH_REDIRECT_URL = "daycatch://oauth";

/** The server builds the authorization URL, so only the request's PKCE values are used. */
export async function createPkcePair(): Promise<{ codeVerifier: string; codeChallenge: string }> {
  const request = new AuthRequest({ clientId: "daycatch", redirectUri: OAUTH_REDIRECT_URL });
  const { codeChallenge } = await request.getAuthRequestConfigAsync();
  if (!request.codeVerifier || !codeChallenge) {
    throw new Error("AuthRequest created no codeVerifier or codeChallenge");
  }
  return { codeVerifier: request.codeVerifier, codeChallenge };
}
