import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { getFieldError } from "~/api/api-error";
import { EditorFooter } from "~/components/editors/EditorFooter";
import { FormSheet } from "~/components/editors/FormSheet";
import { FormTextField } from "~/components/editors/FormTextField";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useCorrectText } from "~/hooks/useReviewActions";
import { getSourceTextTitle } from "~/utils/review-summary";
import type { ReviewSheetProps } from "./review-view-props";

const FIELD_HEIGHT = 180;

const correctionSchema = z.object({
  text: z.string().trim().min(1, "Write what’s happening, and when."),
});

export function CorrectTextSheet({ capture, onClose }: ReviewSheetProps) {
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useCorrectText(capture.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: { text: capture.text ?? "" },
  });
  const submitForm = () => void handleSubmit(({ text }) => mutate(text, { onSuccess: onClose }))();

  return (
    <FormSheet
      title="Correct the text"
      subtitle={
        capture.drafts.length > 0
          ? "This replaces drafts not yet added."
          : "Include a day or a date for each event."
      }
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <EditorFooter
          label="Find events again"
          disabled={!isOnline || !formState.isDirty}
          isSaving={isPending}
          error={error}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner />
      <FormTextField
        control={control}
        name="text"
        label={getSourceTextTitle(capture)}
        isLabelHidden
        multiline
        style={{ height: FIELD_HEIGHT }}
        error={getFieldError(error, "text")}
      />
    </FormSheet>
  );
}
