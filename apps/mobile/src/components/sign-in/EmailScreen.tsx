import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { getFieldError } from "~/api/api-error";
import { ActionButton } from "~/components/ui/ActionButton";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { PageIntro } from "~/components/ui/PageIntro";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StackHeader } from "~/components/ui/StackHeader";
import { TextField } from "~/components/ui/TextField";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useSendEmailCode } from "~/hooks/useSendEmailCode";

const formSchema = z.object({
  email: z.string().trim().regex(z.regexes.unicodeEmail, "Enter an address like name@example.com."),
});

export function EmailScreen() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const sendCode = useSendEmailCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: "" },
  });
  const { field, fieldState } = useController({ control, name: "email" });
  const serverFieldError = getFieldError(sendCode.error, "email");

  const submitForm = handleSubmit(({ email }) => {
    if (sendCode.isPending) return;
    sendCode.mutate(email, {
      onSuccess: () => router.push({ pathname: "/sign-in/code", params: { email } }),
    });
  });

  return (
    <ScreenFrame
      header={<StackHeader />}
      footer={
        <ActionButton
          label="Send code"
          disabled={!isOnline || field.value.trim() === ""}
          loading={sendCode.isPending}
          onPress={() => void submitForm()}
        />
      }
      contentClassName="gap-5"
    >
      <PageIntro title="What’s your email?">
        We’ll send a 6-digit code.{"\n"}No password to remember.
      </PageIntro>
      <TextField
        label="Email"
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        value={field.value}
        error={fieldState.error?.message ?? serverFieldError}
        onChangeText={(text) => {
          field.onChange(text);
          if (sendCode.isError) sendCode.reset();
        }}
        onSubmitEditing={() => void submitForm()}
      />
      <OfflineBanner detail="Connect to get a code" />
      {!serverFieldError && <ErrorBanner error={sendCode.error} />}
    </ScreenFrame>
  );
}
