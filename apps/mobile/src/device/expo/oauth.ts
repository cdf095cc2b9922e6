import { openAuthSessionAsync } from "expo-web-browser";

import type { DeviceServices } from "../device-services";
import { createPkcePair, OAUTH_REDIRECT_URL } from "./pkce";

export const oauth: DeviceServices["oauth"] = {
  createPkcePair,
  openSession: async (authorizationUrl) => {
    const result = await openAuthSessionAsync(authorizationUrl, OAUTH_REDIRECT_URL);
    return result.type === "success" ? result.url : null;
  },
};
