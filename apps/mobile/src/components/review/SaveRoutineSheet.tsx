import { zodResolver } from "@hookform/resolvers/zod";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import { useForm } from "react-hook-form";

import { getFieldError } from "~/api/api-error";
import { EditorFooter } from "~/components/editors/EditorFooter";
import { FormSheet } from "~/components/editors/FormSheet";
import { FormTextField } from "~/components/editors/FormTextField";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useSaveRoutine } from "~/hooks/useSaveRoutine";
import { MAX_ROUTINE_NAME_LENGTH, routineNameSchema } from "~/utils/routine-name";
import { formatCount } from "~/utils/text";
import type { ReviewSheetProps } from "./review-view-props";

export function SaveRoutineSheet({ capture, onClose }: ReviewSheetProps) {
  const isOnline = useIsOnline();
  const { mutate, data: routine, isPending, error } = useSaveRoutine(capture.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(routineNameSchema),
    defaultValues: { name: capture.title ?? "" },
  });
  const submitForm = () => void handleSubmit(({ name }) => mutate(name))();

  if (routine) {
    return (
      <FormSheet
        title="Saved to Routines"
        subtitle="Apply it whenever you need it again."
        isDirty={false}
        onClose={onClose}
        footer={<EditorFooter onPress={onClose} />}
      >
        <ListGroup>
          <ListRow
            title={routine.name}
            subtitle={formatCount(routine.fields.length, "weekly event")}
            leading={<IconTile icon={BookmarkCheck} tone="brand" />}
          />
        </ListGroup>
      </FormSheet>
    );
  }

  return (
    <FormSheet
      title="Save as a routine"
      subtitle="Reuse these days and times, weekly."
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <EditorFooter
          label="Save routine"
          disabled={!isOnline}
          isSaving={isPending}
          error={error}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner />
      <FormTextField
        control={control}
        name="name"
        label="Routine name"
        characterLimit={MAX_ROUTINE_NAME_LENGTH}
        returnKeyType="done"
        error={getFieldError(error, "name")}
      />
    </FormSheet>
  );
}
