import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { getFieldError } from "~/api/api-error";
import type { RoutineResponse } from "~/api/generated";
import { EditorFooter } from "~/components/editors/EditorFooter";
import { FormSheet } from "~/components/editors/FormSheet";
import { FormTextField } from "~/components/editors/FormTextField";
import { useRenameRoutine } from "~/hooks/useRenameRoutine";
import { MAX_ROUTINE_NAME_LENGTH, routineNameSchema } from "~/utils/routine-name";

interface RenameRoutineSheetProps {
  routine: RoutineResponse;
  onClose: () => void;
}

export function RenameRoutineSheet({ routine, onClose }: RenameRoutineSheetProps) {
  const { mutate, isPending, error } = useRenameRoutine(routine.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(routineNameSchema),
    defaultValues: { name: routine.name },
  });
  const submitForm = () => void handleSubmit(({ name }) => mutate(name, { onSuccess: onClose }))();

  return (
    <FormSheet
      title="Rename routine"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <EditorFooter label="Save name" isSaving={isPending} error={error} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Routine name"
        characterLimit={MAX_ROUTINE_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submitForm}
        error={getFieldError(error, "name")}
      />
    </FormSheet>
  );
}
