import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import type { RoutineResponse } from "~/api/generated";
import { ConfirmationSheet } from "~/components/ui/ConfirmationSheet";
import { IconButton } from "~/components/ui/IconButton";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { OfflineBanner } from "~/components/ui/OfflineBanner";
import { useDeleteRoutine } from "~/hooks/useDeleteRoutine";
import { useGoBack } from "~/hooks/useGoBack";
import { useIsOnline } from "~/hooks/useIsOnline";
import { RenameRoutineSheet } from "./RenameRoutineSheet";

export function RoutineMenu({ routine }: { routine: RoutineResponse }) {
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const deletion = useDeleteRoutine(routine.id);
  const [sheetName, setSheetName] = useState<"menu" | "rename" | "delete" | null>(null);
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <IconButton icon={Ellipsis} label="Routine options" onPress={() => setSheetName("menu")} />
      <ModalSheet isOpen={sheetName === "menu"} title={routine.name} onClose={closeSheet}>
        <OfflineBanner />
        <ListGroup>
          <ListRow
            title="Rename"
            leading={<IconTile icon={Pencil} />}
            disabled={!isOnline}
            onPress={() => setSheetName("rename")}
          />
          <ListRow
            title="Delete"
            titleTone="danger"
            leading={<IconTile icon={Trash2} tone="danger" />}
            disabled={!isOnline}
            onPress={() => setSheetName("delete")}
          />
        </ListGroup>
      </ModalSheet>
      {sheetName === "rename" && <RenameRoutineSheet routine={routine} onClose={closeSheet} />}
      <ConfirmationSheet
        isOpen={sheetName === "delete"}
        title={`Delete ${routine.name}?`}
        subtitle="Events that you added with it stay on your calendars."
        confirmLabel="Delete routine"
        cancelLabel="Keep routine"
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: goBack })}
        onClose={closeSheet}
      />
    </>
  );
}
