import {
  getCapture,
  listAccounts,
  type AccountResponse,
  type CaptureResponse,
} from "~/api/generated";
import { getCaptureOptions, listAccountsOptions } from "~/api/generated/@tanstack/react-query.gen";
import { queryClient } from "~/api/query-client";
import { ReviewScreen } from "~/components/review/ReviewScreen";
import { createAccount, createUser, createWorkAccount } from "./factories";
import { fakeApi } from "./fake-api";
import { renderWithProviders } from "./render-with-providers";
import { createCaptureResponse } from "./review-factories";

type ReviewOptions = Parameters<typeof renderWithProviders>[1] & { accounts?: AccountResponse[] };

// FlatList renders in batches on a timer, which would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Renders Review for a cached capture, as a user whose partner is Sam. */
export function renderReview(
  overrides: Partial<CaptureResponse> = {},
  { accounts = [createAccount(), createWorkAccount()], ...options }: ReviewOptions = {},
) {
  const capture = createCaptureResponse(overrides);
  fakeApi.setResponse(getCapture, capture);
  fakeApi.setResponse(listAccounts, accounts);
  queryClient.setQueryData(
    getCaptureOptions({ path: { capture_id: capture.id } }).queryKey,
    capture,
  );
  queryClient.setQueryData(listAccountsOptions().queryKey, accounts);
  return renderWithProviders(<ReviewScreen captureId={capture.id} />, {
    user: createUser({ partnerFirstName: "Sam" }),
    ...options,
  });
}
