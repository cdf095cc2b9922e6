import { useState } from "react";
import { Keyboard } from "react-native";

import { ActionButton } from "~/components/ui/ActionButton";
import { TextSpan } from "~/components/ui/AppText";
import { TextField } from "~/components/ui/TextField";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useJoinPartner } from "~/hooks/useJoinPartner";
import { fontFamilies } from "~/theme/tokens";
import { describeInviteError } from "~/utils/invites";

const CODE_STYLE = { fontFamily: fontFamilies.mono, letterSpacing: 2 };

export function JoinForm() {
  const [inviteCode, setInviteCode] = useState("");
  const { mutate, reset, isPending, error } = useJoinPartner();
  const canSubmit = useIsOnline() && inviteCode.trim() !== "";

  function submitCode() {
    if (!canSubmit || isPending) return;
    // The keyboard would cover an error below the field.
    Keyboard.dismiss();
    mutate(inviteCode);
  }

  return (
    <TextField
      label="Have a code from your partner?"
      placeholder="8-character code"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      value={inviteCode}
      onChangeText={(text) => {
        setInviteCode(text);
        if (error) reset();
      }}
      onSubmitEditing={submitCode}
      style={inviteCode !== "" && CODE_STYLE}
      error={error && <JoinErrorMessage error={error} />}
      action={
        <ActionButton
          label="Link up"
          variant="secondary"
          loading={isPending}
          disabled={!canSubmit}
          onPress={submitCode}
          className="min-w-[104px]"
        />
      }
    />
  );
}

function JoinErrorMessage({ error }: { error: Error }) {
  const { problem, nextStep } = describeInviteError(error);
  useAnnouncement(`${problem}. ${nextStep}`);
  return (
    <>
      <TextSpan weight="semibold">{problem}.</TextSpan> {nextStep}
    </>
  );
}
