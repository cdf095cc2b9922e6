import { useMutation, useQueryClient } from "@tanstack/react-query";

import { updateMe } from "~/api/generated";
import { getMeOptions } from "~/api/generated/@tanstack/react-query.gen";
import { usePermission } from "~/device/usePermission";

/** Not optimistic: the guard leaves onboarding as soon as the cached user has finished it. */
export function useFinishOnboarding() {
  const queryClient = useQueryClient();
  const notificationPermission = usePermission("notifications");

  return useMutation({
    mutationFn: async ({ requestNotifications }: { requestNotifications: boolean }) => {
      if (requestNotifications) await notificationPermission.request();
      return (await updateMe({ body: { onboardingDone: true } })).data;
    },
    onSuccess: async (user) => {
      const { queryKey } = getMeOptions();
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, user);
    },
  });
}
