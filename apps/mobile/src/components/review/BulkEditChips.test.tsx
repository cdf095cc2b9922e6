import { screen, userEvent } from "@testing-library/react-native";

import { listAccounts, type DraftResponse } from "~/api/generated";
import { createAccount, createWorkAccount } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { pressButton } from "~/testing/press-button";
import { renderWithProviders } from "~/testing/render-with-providers";
import { createDraftResponse, FAMILY_CALENDAR } from "~/testing/review-factories";
import { BulkEditChips } from "./BulkEditChips";

const DRAFT_IDS = ["draft-1", "draft-2", "draft-3"];
const DUPLICATE_DRAFT = createDraftResponse({
  id: "duplicate",
  selected: false,
  duplicate: { calendar: FAMILY_CALENDAR, partnerName: null },
});
const onChange = jest.fn();

function renderChips(fields: Partial<DraftResponse>) {
  const drafts = DRAFT_IDS.map((id) => createDraftResponse({ id, ...fields }));
  renderWithProviders(<BulkEditChips drafts={[...drafts, DUPLICATE_DRAFT]} onChange={onChange} />);
}

test("Uncheck all unchecks each checked draft", async () => {
  renderChips({ selected: true });

  await pressButton("Uncheck all");

  expect(onChange.mock.calls).toEqual(DRAFT_IDS.map((id) => [id, { selected: false }]));
});

test("Check all leaves a duplicate unchecked", async () => {
  renderChips({ selected: false });

  await pressButton("Check all");

  expect(onChange.mock.calls).toEqual(DRAFT_IDS.map((id) => [id, { selected: true }]));
});

test("Calendar for all changes the checked drafts", async () => {
  fakeApi.setResponse(listAccounts, [createAccount(), createWorkAccount()]);
  renderChips({ selected: true });

  await pressButton("Calendar for all");
  await userEvent.press(await screen.findByRole("radio", { name: "Work" }));

  expect(onChange.mock.calls).toEqual(
    DRAFT_IDS.map((id) => [id, { targetCalendarId: "calendar-work" }]),
  );
});
