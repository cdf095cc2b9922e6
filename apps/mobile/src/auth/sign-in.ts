import { createSession, type CreateSessionData } from "~/api/generated";
import { getMeOptions } from "~/api/generated/@tanstack/react-query.gen";
import { queryClient } from "~/api/query-client";
import { startSession } from "~/stores/session-store";

export async function signIn(body: CreateSessionData["body"]): Promise<void> {
  const { token, user } = (await createSession({ body })).data;
  // The user is cached first, so the guard can choose between onboarding and the tabs at once.
  queryClient.setQueryData(getMeOptions().queryKey, user);
  startSession({ token, userId: user.id });
}
