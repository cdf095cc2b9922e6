import { useMutation } from "@tanstack/react-query";

import { sendEmailCode } from "~/api/generated";

export function useSendEmailCode() {
  return useMutation({ mutationFn: (email: string) => sendEmailCode({ body: { email } }) });
}
