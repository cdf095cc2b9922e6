import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createCapture, getCapture, previewText, type TextPreviewResponse } from "~/api/generated";
import { setUnsentText } from "~/stores/unsent-text-store";
import { setQueuedCaptures } from "~/sync/testing/queue-factories";
import { createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { fakeRouter } from "~/testing/fake-router";
import { createCaptureSummary } from "~/testing/inbox-factories";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { createCaptureResponse } from "~/testing/review-factories";
import { colors } from "~/theme/tokens";
import { TextCaptureScreen } from "./TextCaptureScreen";

const NOTE = "Dentist Friday 3pm";
const EMPTY_PREVIEW: TextPreviewResponse = {
  events: [],
  dateRanges: [],
  droppedCount: 0,
  isLink: false,
};
const NOTE_PREVIEW: TextPreviewResponse = {
  ...EMPTY_PREVIEW,
  events: [
    {
      title: "Dentist",
      location: null,
      start: "2027-01-15T20:00:00Z",
      end: "2027-01-15T21:00:00Z",
      allDay: false,
      rrule: null,
      recurrence: null,
      excludedDates: [],
    },
  ],
  dateRanges: [{ start: 8, end: 18 }],
};

const getInput = () => screen.getByLabelText("Event text");
const enterText = (text: string) => fireEvent.changeText(getInput(), text);

beforeEach(() => {
  setUnsentText("");
  setQueuedCaptures([]);
  fakeApi.setHandler(previewText, ({ body }) =>
    body.text === NOTE ? NOTE_PREVIEW : EMPTY_PREVIEW,
  );
});

test("disables submission of blank text", () => {
  renderWithProviders(<TextCaptureScreen />);

  enterText(" \n");

  expect(screen.getByRole("button", { name: "Find events" })).toBeDisabled();
});

test("previews the events of the text", async () => {
  renderWithProviders(<TextCaptureScreen />);

  enterText(NOTE);

  expect(await screen.findByRole("heading", { name: "1 event so far" })).toBeVisible();
  expect(screen.getByText("3:00 – 4:00 PM")).toBeVisible();
});

test("highlights the date phrase", async () => {
  renderWithProviders(<TextCaptureScreen />);

  enterText(NOTE);

  expect(await screen.findByText("Friday 3pm")).toHaveStyle({ color: colors.brand.solid });
});

test("requests one preview for a burst of keystrokes", async () => {
  renderWithProviders(<TextCaptureScreen />);

  for (const text of ["Dentist", "Dentist Fri", NOTE]) enterText(text);

  await screen.findByText("1 event so far");
  expect(fakeApi.getRequests(previewText)).toHaveLength(1);
});

test("keeps the last preview while the next one loads", async () => {
  renderWithProviders(<TextCaptureScreen />);
  enterText(NOTE);
  await screen.findByText("1 event so far");
  fakeApi.setPending(previewText);

  enterText(`${NOTE} and`);

  await waitFor(() => expect(fakeApi.getRequests(previewText)).toHaveLength(2));
  expect(screen.getByText("1 event so far")).toBeVisible();
});

test("says when the text has no dates", async () => {
  renderWithProviders(<TextCaptureScreen />);

  enterText("Dentist");

  expect(await screen.findByText("No dates yet")).toBeVisible();
});

test("accepts 20,000 code points", () => {
  renderWithProviders(<TextCaptureScreen />);

  enterText("🎂".repeat(20_000));

  expect(screen.getByRole("button", { name: "Find events" })).toBeEnabled();
});

test("refuses 20,001 characters and names the excess", () => {
  renderWithProviders(<TextCaptureScreen />);

  enterText("a".repeat(20_001));

  expect(screen.getByRole("alert")).toHaveTextContent(/1 character too many/);
  expect(screen.getByRole("button", { name: "Find events" })).toBeDisabled();
});

test("pastes on a new line after the typed text", async () => {
  const { services } = renderWithProviders(<TextCaptureScreen />);
  jest.mocked(services.clipboard.getText).mockResolvedValue("5 May concert");
  enterText("Piano at 4");

  await pressButton("Paste");

  expect(getInput()).toHaveTextContent("Piano at 4\n5 May concert", { normalizer: (text) => text });
});

test("explains an empty or refused paste", async () => {
  renderWithProviders(<TextCaptureScreen />);

  await pressButton("Paste");

  expect(screen.getByText(/Nothing to paste/)).toBeVisible();
});

test("opens Review once the capture is processed", async () => {
  fakeApi.setResponse(createCapture, createCaptureSummary());
  fakeApi.setResponse(getCapture, createCaptureResponse());
  renderWithProviders(<TextCaptureScreen />, { services: { createUuid: () => "capture-1" } });
  enterText(NOTE);

  await pressButton("Review 1 event");

  await waitFor(() => expect(fakeRouter.replace).toHaveBeenCalledWith("/review/capture-1"));
});

test("queues the text while offline", async () => {
  renderWithProviders(<TextCaptureScreen />, { isOnline: false });
  enterText(NOTE);

  await pressButton("Save for later");

  expect(await screen.findByText("Queued on this phone")).toBeVisible();
});

test("returns a rejected text to the input", async () => {
  fakeApi.setError(createCapture, { status: 422, code: "invalid_input", message: "Check it." });
  renderWithProviders(<TextCaptureScreen />);
  enterText(NOTE);
  await pressButton("Review 1 event");
  await screen.findByText("Couldn’t send this");

  await pressButton("Edit text");

  expect(await screen.findByLabelText("Event text")).toHaveTextContent(NOTE);
});

test("asks before Close discards typed text", async () => {
  renderWithProviders(<TextCaptureScreen />);
  enterText(NOTE);

  await pressButton("Close");

  expect(screen.getByRole("heading", { name: "Discard this text?" })).toBeVisible();
  expect(fakeRouter.back).not.toHaveBeenCalled();
});

test("restores text that was neither submitted nor discarded", () => {
  renderWithProviders(<TextCaptureScreen />, { isOnline: false });
  enterText(NOTE);
  screen.unmount();

  renderWithProviders(<TextCaptureScreen />, { isOnline: false });

  expect(getInput()).toHaveTextContent(NOTE);
});

test("hides unsent text from another user", () => {
  renderWithProviders(<TextCaptureScreen />, { isOnline: false });
  enterText(NOTE);
  screen.unmount();

  renderWithProviders(<TextCaptureScreen />, {
    isOnline: false,
    user: createUser({ id: "user-2" }),
  });

  expect(screen.getByText("0 / 20,000")).toBeVisible();
});
