import { QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { createUser } from "~/testing/factories";
import { fakeApi } from "~/testing/fake-api";
import { getMe } from "./generated";
import { getMeOptions } from "./generated/@tanstack/react-query.gen";
import { invalidateTags, queryClient } from "./query-client";

test("an invalidation discards a first load that began before the change", async () => {
  let finishFirstLoad: (() => void) | undefined;
  fakeApi.setHandler(getMe, async () => {
    await new Promise<void>((resolve) => (finishFirstLoad = resolve));
    return createUser({ displayName: "Before" });
  });
  const observer = new QueryObserver(queryClient, getMeOptions());
  observer.subscribe(jest.fn());
  await waitFor(() => expect(finishFirstLoad).toBeDefined());
  fakeApi.setResponse(getMe, createUser({ displayName: "After" }));

  const invalidation = invalidateTags("users");
  finishFirstLoad?.();
  await invalidation;
  observer.destroy();

  expect(observer.getCurrentResult().data?.displayName).toBe("After");
});
