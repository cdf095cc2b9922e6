import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import EyeOff from "lucide-react-native/icons/eye-off";
import ToggleRight from "lucide-react-native/icons/toggle-right";

import { EnterView } from "~/components/ui/EnterView";
import { IconTile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { colors } from "~/theme/tokens";

/** Tells an invited user what linking shares, before they accept. */
export function SharingSummary() {
  return (
    <EnterView index={1}>
      <ListGroup>
        <ListRow
          title="New events go both ways"
          subtitle="Only the title and time are shared"
          leading={<IconTile icon={ArrowLeftRight} tone="brand" />}
        />
        <ListRow
          title="The rest stays private"
          subtitle="Your calendars, captures and conflicts"
          leading={<IconTile icon={EyeOff} color={colors.calendar.violet} />}
        />
        <ListRow
          title="You decide"
          subtitle="Keep an event to yourself, or unlink"
          leading={<IconTile icon={ToggleRight} color={colors.calendar.blue} />}
        />
      </ListGroup>
    </EnterView>
  );
}
