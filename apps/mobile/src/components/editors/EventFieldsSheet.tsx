import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { getFieldError } from "~/api/api-error";
import type { EditorSheetProps } from "./editor-sheet-props";
import { EditorFooter } from "./EditorFooter";
import { eventFieldsSchema, type EventFields } from "./event-fields-schema";
import { FormSheet } from "./FormSheet";
import { FormTextField } from "./FormTextField";

interface EventFieldsSheetProps extends EditorSheetProps<EventFields> {
  fields: EventFields;
}

export function EventFieldsSheet({
  fields: { title, location, notes },
  onSave,
  onClose,
  isSaving,
  error,
  children,
}: EventFieldsSheetProps) {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(eventFieldsSchema),
    defaultValues: { title, location: location ?? "", notes: notes ?? "" },
  });
  const submitForm = () => void handleSubmit((fields) => (isDirty ? onSave(fields) : onClose()))();

  return (
    <FormSheet
      title="Edit details"
      isDirty={isDirty}
      onClose={onClose}
      footer={<EditorFooter isSaving={isSaving} error={error} onPress={submitForm} />}
    >
      {children}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        returnKeyType="done"
        error={getFieldError(error, "title")}
      />
      <FormTextField
        control={control}
        name="location"
        label="Place"
        placeholder="Add a place"
        autoCapitalize="words"
        returnKeyType="done"
        error={getFieldError(error, "location")}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What to bring, who’s driving"
        multiline
        error={getFieldError(error, "notes")}
      />
    </FormSheet>
  );
}
