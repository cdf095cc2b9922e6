import { waitFor } from "@testing-library/react-native";

import { updateMe } from "~/api/generated";
import { createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { NotificationsStep } from "./NotificationsStep";

const permissions = {
  getStatus: () => Promise.resolve("undetermined" as const),
  request: jest.fn(() => Promise.resolve("denied" as const)),
};

async function finishOnboarding(buttonName: string) {
  fakeApi.setResponse(updateMe, createUser());
  renderWithProviders(<NotificationsStep />, { services: { permissions } });
  await pressButton(buttonName);
  await waitFor(() =>
    expect(fakeApi.getRequests(updateMe)).toEqual([{ body: { onboardingDone: true } }]),
  );
}

test("a refused permission request still finishes onboarding", async () => {
  await finishOnboarding("Turn on notifications");

  expect(permissions.request).toHaveBeenCalledWith("notifications");
});

test("Not now finishes onboarding without a permission request", async () => {
  await finishOnboarding("Not now");

  expect(permissions.request).not.toHaveBeenCalled();
});
