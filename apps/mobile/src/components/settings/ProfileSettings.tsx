import { useRouter } from "expo-router";
import { useState } from "react";

import type { UserResponse } from "~/api/generated";
import { InitialsAvatar } from "~/components/ui/InitialsAvatar";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { useIsOnline } from "~/hooks/useIsOnline";
import { getTimeZoneCity } from "~/utils/time-zones";
import { NameSheet } from "./NameSheet";

export function ProfileSettings({ me }: { me: UserResponse }) {
  const router = useRouter();
  const isOnline = useIsOnline();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          title={me.displayName}
          subtitle={me.email}
          subtitleLineLimit={1}
          leading={<InitialsAvatar name={me.displayName} />}
          chevron
          accessibilityHint="Changes your name"
          disabled={!isOnline}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          title="Partner"
          value={me.partnerFirstName ?? "Invite"}
          chevron
          onPress={() => router.navigate("/partner")}
        />
        <ListRow
          title="Time zone"
          value={getTimeZoneCity(me.timeZone)}
          chevron
          disabled={!isOnline}
          onPress={() => router.navigate("/time-zone")}
        />
      </ListGroup>
      {isEditingName && (
        <NameSheet displayName={me.displayName} onClose={() => setIsEditingName(false)} />
      )}
    </>
  );
}
