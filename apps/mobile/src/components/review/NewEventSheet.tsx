import { zodResolver } from "@hookform/resolvers/zod";
import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { getFieldError } from "~/api/api-error";
import { EditorFooter } from "~/components/editors/EditorFooter";
import { eventFieldsSchema } from "~/components/editors/event-fields-schema";
import { FormSheet } from "~/components/editors/FormSheet";
import { FormTextField } from "~/components/editors/FormTextField";
import { SpanFields } from "~/components/editors/SpanFields";
import { ErrorText } from "~/components/ui/InlineMessage";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useCreateDraft } from "~/hooks/useReviewActions";
import { createTimedSpan, isValidSpan } from "~/utils/spans";
import type { ReviewSheetProps } from "./review-view-props";

const titleSchema = eventFieldsSchema.pick({ title: true });

export function NewEventSheet({ capture, onClose }: ReviewSheetProps) {
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useCreateDraft(capture.id);
  const [span, setSpan] = useState(() => createTimedSpan(startOfHour(addHours(new Date(), 1))));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(titleSchema),
    defaultValues: { title: "" },
  });
  const submitForm = () =>
    void handleSubmit(({ title }) => mutate({ title, span }, { onSuccess: onClose }))();

  return (
    <FormSheet
      title="New event"
      subtitle="We’ll check it for conflicts next."
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <EditorFooter
          label="Review event"
          disabled={!isOnline || !isValidSpan(span)}
          isSaving={isPending}
          error={error}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What’s happening?"
        returnKeyType="done"
        error={getFieldError(error, "title")}
      />
      <SpanFields span={span} onChange={setSpan} />
      <ErrorText>{getFieldError(error, "span")}</ErrorText>
    </FormSheet>
  );
}
