import { act, screen } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Linking } from "react-native";

import { createCapture, getCapture, previewInvite } from "~/api/generated";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { createCaptureResponse } from "~/testing/review-factories";
import { createFakeDeviceServices } from "./testing/fake-device-services";

import "~/sync/testing/fake-web-socket";

// These tests run the real routes. iOS reads the launch URL synchronously, and Android does not.
jest.unmock("expo-router");
jest.mock("expo-linking", () => ({
  ...jest.requireActual<object>("expo-linking"),
  createURL: (path: string) => `daycatch://${path}`,
  getLinkingURL: jest.fn(),
}));

const CAPTURE_ID = "0b9f6c1e-52a4-4c59-9d0e-3f1f4b6a7c88";

async function launchApp(url: string | null, options?: Parameters<typeof renderWithProviders>[1]) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
  renderWithProviders(<ExpoRoot context={getMockContext("./src/app")} />, options);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a launch while signed out opens Sign-in", async () => {
  await launchApp(null, { user: null });

  expect(await screen.findByRole("button", { name: "Continue with Google" })).toBeVisible();
});

test("a launch from an invite link names the inviter", async () => {
  fakeApi.setResponse(previewInvite, { inviterName: "Sam Whitlock" });

  await launchApp("daycatch://invite/K7MQ4XRD");

  expect(await screen.findByText("Sam Whitlock invited you")).toBeVisible();
});

test("a launch from a share opens its confirmation", async () => {
  fakeApi.setPending(createCapture);
  const content = { text: "Book fair Friday 8:30am", title: null, files: [] };
  const useShareIntent = () => ({ content, clear: jest.fn() });

  await launchApp("daycatch://dataUrl=daycatchShareKey#text", { services: { useShareIntent } });

  expect(await screen.findByRole("heading", { name: "Got it" })).toBeVisible();
});

describe("a launch from a notification", () => {
  beforeEach(async () => {
    const { notifications } = createFakeDeviceServices();
    notifications.addTapListener = (listener) => {
      listener({ captureId: CAPTURE_ID });
      return jest.fn();
    };
    fakeApi.setResponse(getCapture, createCaptureResponse({ id: CAPTURE_ID }));
    await launchApp(null, { services: { notifications } });
  });

  test("opens its capture", async () => {
    expect(await screen.findByText("1 event found")).toBeVisible();
  });

  test("goes back to Upcoming", async () => {
    await screen.findByText("1 event found");

    await pressButton("Back");

    expect(await screen.findByRole("heading", { name: "Upcoming" })).toBeVisible();
  });
});
