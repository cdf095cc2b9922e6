import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { getFieldError } from "~/api/api-error";
import { EditorFooter } from "~/components/editors/EditorFooter";
import { FormSheet } from "~/components/editors/FormSheet";
import { FormTextField } from "~/components/editors/FormTextField";
import { useUpdateMe } from "~/hooks/useUpdateMe";

const MAX_NAME_LENGTH = 80;

const nameSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, "Enter your name.")
    .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`),
});

export function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { mutate, isPending, error } = useUpdateMe();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName },
  });
  const submitForm = () => void handleSubmit((values) => mutate(values, { onSuccess: onClose }))();

  return (
    <FormSheet
      title="Your name"
      subtitle="What your partner sees"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <EditorFooter label="Save name" isSaving={isPending} error={error} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        characterLimit={MAX_NAME_LENGTH}
        onSubmitEditing={submitForm}
        error={getFieldError(error, "displayName")}
      />
    </FormSheet>
  );
}
