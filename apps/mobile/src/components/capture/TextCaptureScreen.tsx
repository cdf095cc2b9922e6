import Pencil from "lucide-react-native/icons/pencil";

import { ActionButton } from "~/components/ui/ActionButton";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useSubmitCapture } from "~/hooks/useSubmitCapture";
import { useTextPreview } from "~/hooks/useTextPreview";
import { setUnsentText, useUnsentText } from "~/stores/unsent-text-store";
import { countCharacters, formatCount } from "~/utils/text";
import { remapRanges } from "~/utils/text-ranges";
import { MAX_TYPED_TEXT_LENGTH } from "~/utils/typed-text";
import { CaptureHeader } from "./CaptureHeader";
import { CaptureProgressScreen } from "./CaptureProgressScreen";
import { CaptureTextField } from "./CaptureTextField";
import { ParsePreview } from "./ParsePreview";
import { SaveErrorBanner } from "./SaveErrorBanner";
import { TextExamples } from "./TextExamples";
import { TextExcerpt } from "./TextExcerpt";

function getSubmitLabel(isOnline: boolean, eventCount: number): string {
  if (!isOnline) return "Save for later";
  return eventCount > 0 ? `Review ${formatCount(eventCount, "event")}` : "Find events";
}

export function TextCaptureScreen() {
  const text = useUnsentText();
  const isOnline = useIsOnline();
  const { preview, isError: hasPreviewError } = useTextPreview(text);
  const submission = useSubmitCapture();

  if (submission.isSuccess && submission.variables.source === "text") {
    const submittedText = submission.variables.text;
    const editText = () => {
      setUnsentText(submittedText);
      submission.reset();
    };
    return (
      <CaptureProgressScreen
        title="Text"
        captureId={submission.data}
        source="text"
        restart={{ label: "Edit text", icon: Pencil, onPress: editText }}
        renderPreview={() => <TextExcerpt text={submittedText} />}
      />
    );
  }

  const isBlank = text.trim() === "";
  const isValid = !isBlank && countCharacters(text) <= MAX_TYPED_TEXT_LENGTH;
  const submitText = () =>
    submission.mutate({ source: "text", text }, { onSuccess: () => setUnsentText("") });

  return (
    <ScreenFrame
      header={
        <CaptureHeader
          title="Text"
          unsavedInput={isBlank ? undefined : "text"}
          onDiscard={() => setUnsentText("")}
        />
      }
      footer={
        <ActionButton
          label={getSubmitLabel(isOnline, isValid && preview ? preview.events.length : 0)}
          disabled={!isValid}
          loading={submission.isPending}
          onPress={submitText}
        />
      }
      contentClassName="gap-5"
    >
      <CaptureTextField
        text={text}
        dateRanges={preview ? remapRanges(preview.dateRanges, preview.text, text) : []}
        onChangeText={setUnsentText}
      />
      {submission.isError && <SaveErrorBanner onRetry={submitText} />}
      <OfflineBanner detail="We’ll read it when you’re back online" />
      {isBlank && <TextExamples />}
      {isValid && isOnline && <ParsePreview preview={preview} isError={hasPreviewError} />}
    </ScreenFrame>
  );
}
