import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Pencil from "lucide-react-native/icons/pencil";
import { memo } from "react";
import { View } from "react-native";

import type { DraftResponse } from "~/api/generated";
import { AppPressable } from "~/components/ui/AppPressable";
import { AppText } from "~/components/ui/AppText";
import { CheckControl } from "~/components/ui/CheckControl";
import { Icon } from "~/components/ui/Icon";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { Card } from "~/components/ui/ListGroup";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { describeDuplicate, type DraftEditChanges } from "~/utils/drafts";
import { AmbiguityHint } from "./AmbiguityHint";
import { CalendarAccessNotice } from "./CalendarAccessNotice";
import { ConflictPanel } from "./ConflictPanel";
import { DraftDetails } from "./DraftDetails";
import type { DraftControlProps, DraftEditorName, DraftEditorTarget } from "./DraftEditor";
import { DraftSwitches } from "./DraftSwitches";

interface DraftCardProps {
  draft: DraftResponse;
  onChange: (draftId: string, changes: DraftEditChanges) => void;
  onOpenEditor: (target: DraftEditorTarget) => void;
}

/** An unchecked draft collapses to its title and time. */
export const DraftCard = memo(function DraftCard({
  draft,
  onChange,
  onOpenEditor,
}: DraftCardProps) {
  const openEditor = (name: DraftEditorName) => onOpenEditor({ draftId: draft.id, name });
  const controlProps: DraftControlProps = {
    draft,
    onChange: (changes) => onChange(draft.id, changes),
  };

  return (
    <Card role="group" aria-label={draft.title}>
      <DraftHeader {...controlProps} onEdit={() => openEditor("fields")} />
      {draft.duplicate && (
        <InlineMessage
          icon={CalendarCheck}
          tone={draft.selected ? "warning" : "brand"}
          className="-mt-1 pb-3 pl-[52px] pr-4"
        >
          {describeDuplicate(draft.duplicate)}
          {draft.selected && ". Adding it makes a second one."}
        </InlineMessage>
      )}
      {draft.selected && (
        <>
          <DraftDetails draft={draft} onOpenEditor={openEditor} />
          <View className="gap-2 px-2 pb-2">
            <CalendarAccessNotice draft={draft} />
            <AmbiguityHint {...controlProps} />
            <ConflictPanel {...controlProps} onChangeTime={() => openEditor("time")} />
          </View>
          <DraftSwitches {...controlProps} />
        </>
      )}
    </Card>
  );
});

function DraftHeader({ draft, onChange, onEdit }: DraftControlProps & { onEdit: () => void }) {
  const { formatEventDateTime } = useDateFormatter();
  const subtitle = draft.selected ? draft.location : formatEventDateTime(draft);

  return (
    <View className="flex-row items-center gap-3 pl-4">
      <CheckControl
        label={draft.title}
        checked={draft.selected}
        onChange={(selected) => onChange({ selected })}
      />
      <AppPressable
        aria-label={subtitle ? `Edit ${draft.title}, ${subtitle}` : `Edit ${draft.title}`}
        feedback="fade"
        onPress={onEdit}
        className="flex-1 flex-row items-center gap-3 py-3 pr-4"
      >
        <View className="flex-1">
          <AppText
            variant="subheading"
            tone={draft.selected ? "primary" : "secondary"}
            numberOfLines={3}
          >
            {draft.title}
          </AppText>
          <AppText variant="detail" tone={subtitle ? "secondary" : "tertiary"} numberOfLines={2}>
            {subtitle ?? "Add a place"}
          </AppText>
        </View>
        <Icon icon={Pencil} size={18} tone="secondary" />
      </AppPressable>
    </View>
  );
}
