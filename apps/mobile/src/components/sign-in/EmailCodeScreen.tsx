import { useState } from "react";
import { View } from "react-native";

import { getErrorMessage, isTransientError } from "~/api/api-error";
import { ActionButton } from "~/components/ui/ActionButton";
import { AppText, TextSpan } from "~/components/ui/AppText";
import { CodeField } from "~/components/ui/CodeField";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { PageIntro } from "~/components/ui/PageIntro";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { Spinner } from "~/components/ui/Spinner";
import { StackHeader } from "~/components/ui/StackHeader";
import { useCountdown } from "~/hooks/useCountdown";
import { useEmailSignIn } from "~/hooks/useEmailSignIn";
import { useGoBack } from "~/hooks/useGoBack";
import { useSendEmailCode } from "~/hooks/useSendEmailCode";
import { formatTimer } from "~/utils/durations";

const DIGIT_COUNT = 6;
export const RESEND_DELAY_MS = 30_000;

export function EmailCodeScreen({ email }: { email: string }) {
  const goBack = useGoBack();
  const signIn = useEmailSignIn(email);
  const [code, setCode] = useState("");
  const canRetry = isTransientError(signIn.error);

  function submitCode(completeCode: string) {
    signIn.mutate(completeCode, {
      onError: (error) => {
        // A rejected code is cleared, so that the next one can be typed or autofilled.
        if (!isTransientError(error)) setCode("");
      },
    });
  }

  function changeCode(nextCode: string) {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === DIGIT_COUNT) submitCode(nextCode);
    else signIn.reset();
  }

  return (
    <ScreenFrame header={<StackHeader />} contentClassName="gap-4">
      <PageIntro title="Check your email">
        Enter the 6-digit code we sent to{"\n"}
        <TextSpan tone="primary">{email}</TextSpan>
      </PageIntro>
      <View className="pt-3">
        <CodeField
          label="6-digit code"
          digitCount={DIGIT_COUNT}
          value={code}
          onChange={changeCode}
          error={signIn.isError && !canRetry ? getErrorMessage(signIn.error) : undefined}
        />
      </View>
      <OfflineBanner detail="Connect to sign in" />
      {canRetry && <ErrorBanner error={signIn.error} onRetry={() => submitCode(code)} />}
      {signIn.isPending && (
        <View className="items-center">
          <Spinner label="Checking the code" />
        </View>
      )}
      <View>
        <ResendButton
          email={email}
          onSent={() => {
            setCode("");
            signIn.reset();
          }}
        />
        <ActionButton label="Use a different email" variant="brandText" onPress={goBack} />
      </View>
    </ScreenFrame>
  );
}

function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const sendCode = useSendEmailCode();
  const { remainingMs, restartCountdown } = useCountdown(RESEND_DELAY_MS);

  function resendCode() {
    sendCode.mutate(email, {
      onSuccess: () => {
        restartCountdown();
        onSent();
      },
    });
  }

  return (
    <View className="min-h-target justify-center gap-2">
      <ErrorBanner error={sendCode.error} />
      {remainingMs > 0 ? (
        <AppText variant="subtitle" tone="secondary" tabular className="text-center">
          {sendCode.isSuccess ? "New code sent. Send another" : "Send a new code"} in{" "}
          {formatTimer(remainingMs)}
        </AppText>
      ) : (
        <ActionButton
          label="Send a new code"
          variant="secondary"
          size="compact"
          loading={sendCode.isPending}
          onPress={resendCode}
          className="self-center"
        />
      )}
    </View>
  );
}
