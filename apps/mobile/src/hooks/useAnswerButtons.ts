import type { UseMutationResult } from "@tanstack/react-query";

import { useIsOnline } from "./useIsOnline";

/** Returns the props of the two buttons that accept and decline through `mutation`. */
export function useAnswerButtons<Data>(mutation: UseMutationResult<Data, Error, boolean>) {
  const { mutate, isPending, variables: isAccepted } = mutation;
  const isOnline = useIsOnline();
  const getButtonProps = (accept: boolean) => ({
    size: "compact" as const,
    loading: isPending && isAccepted === accept,
    disabled: !isOnline || (isPending && isAccepted !== accept),
    onPress: () => mutate(accept),
  });
  return { acceptProps: getButtonProps(true), declineProps: getButtonProps(false) };
}
