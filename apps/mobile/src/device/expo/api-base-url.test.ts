import Constants from "expo-constants";

import { getApiBaseUrl } from "./api-base-url";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));

function setExpoConfig(expoConfig: object) {
  Object.assign(Constants, { expoConfig });
}

test("prefers the configured address, without its trailing slash", () => {
  setExpoConfig({ extra: { apiUrl: "https://api.example.com/" }, hostUri: "192.168.1.20:8081" });

  expect(getApiBaseUrl()).toBe("https://api.example.com");
});

test("defaults to the computer that runs Metro", () => {
  setExpoConfig({ extra: {}, hostUri: "192.168.1.20:8081" });

  expect(getApiBaseUrl()).toBe("http://192.168.1.20:8000");
});

test("names the missing setting in a build without Metro", () => {
  setExpoConfig({ extra: {} });

  expect(getApiBaseUrl).toThrow("EXPO_PUBLIC_API_URL");
});
