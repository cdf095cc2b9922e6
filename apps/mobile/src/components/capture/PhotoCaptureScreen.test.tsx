import { screen, waitFor } from "@testing-library/react-native";

import { createCapture, deleteCapture, getCapture } from "~/api/generated";
import { setQueuedCaptures } from "~/sync/testing/queue-factories";
import { PHOTO } from "~/sync/testing/sync-factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { createCaptureSummary, createUnreadablePhoto } from "~/testing/inbox-factories";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { createCaptureResponse } from "~/testing/review-factories";
import { PhotoCaptureScreen } from "./PhotoCaptureScreen";

const PDF = { uri: "file:///letter.pdf", name: "letter.pdf", mimeType: "application/pdf" };

function renderWithCamera() {
  const { services } = renderWithProviders(<PhotoCaptureScreen />);
  jest.mocked(services.media.takePhoto).mockResolvedValueOnce(PHOTO);
  return services;
}

beforeEach(() => {
  setQueuedCaptures([]);
  fakeApi.setResponse(createCapture, createCaptureSummary());
  fakeApi.setResponse(
    getCapture,
    createCaptureResponse({ status: "processing", stage: "extracting" }),
  );
});

test("shows the stage that the server reports", async () => {
  renderWithCamera();

  await pressButton("Take a photo");

  expect(await screen.findByRole("progressbar", { name: "Finding dates and times" })).toBeVisible();
});

test("uploads a chosen document with the source `file`", async () => {
  const { services } = renderWithProviders(<PhotoCaptureScreen />);
  jest.mocked(services.media.pickDocument).mockResolvedValue(PDF);

  await pressButton("Choose a file");

  await screen.findByText("File uploaded");
  expect(fakeApi.getRequests(createCapture)).toMatchObject([{ body: { source: "file" } }]);
});

test("Retake deletes the capture and reopens the camera", async () => {
  fakeApi.setResponse(deleteCapture);
  const { media } = renderWithCamera();
  await pressButton("Take a photo");
  await screen.findByText("Photo uploaded");

  await pressButton("Retake");

  await waitFor(() => expect(fakeApi.getRequests(deleteCapture)).toHaveLength(1));
  expect(media.takePhoto).toHaveBeenCalledTimes(2);
});

test("explains an unreadable photo instead of opening Review", async () => {
  fakeApi.setResponse(getCapture, createCaptureResponse(createUnreadablePhoto()));
  renderWithCamera();

  await pressButton("Take a photo");

  expect(await screen.findByRole("alert")).toHaveTextContent(/No readable text/);
  expect(fakeRouter.replace).not.toHaveBeenCalled();
});

test("links to Settings after the camera permission is refused", async () => {
  const { permissions, openSettings } = renderWithCamera();
  jest.mocked(permissions.request).mockResolvedValue("denied");
  await pressButton("Take a photo");

  await pressButton("Open Settings");

  expect(openSettings).toHaveBeenCalled();
});

test("reports a photo that cannot be decoded", async () => {
  const { services } = renderWithProviders(<PhotoCaptureScreen />);
  jest.mocked(services.media.pickPhoto).mockRejectedValue(new Error("Unsupported image format"));

  await pressButton("Choose from library");

  expect(await screen.findByText("Couldn’t open that photo")).toBeVisible();
});

test("keeps the photo for a retry when storage is full", async () => {
  const { payloads } = renderWithCamera();
  jest.spyOn(payloads, "saveFile").mockRejectedValueOnce(new Error("ENOSPC"));
  await pressButton("Take a photo");

  await pressButton("Retry");

  expect(await screen.findByText("Photo uploaded")).toBeVisible();
});
