import BellOff from "lucide-react-native/icons/bell-off";
import { View } from "react-native";

import type { UserResponse } from "~/api/generated";
import { ErrorBanner } from "~/components/ui/ErrorBanner";
import { ListGroup } from "~/components/ui/ListGroup";
import { PermissionNotice } from "~/components/ui/PermissionNotice";
import { SwitchRow } from "~/components/ui/SelectionRows";
import { usePermission } from "~/device/usePermission";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useUpdateMe } from "~/hooks/useUpdateMe";

export function SharedContentSettings({ me }: { me: UserResponse }) {
  const isOnline = useIsOnline();
  const updateMe = useUpdateMe();
  const permission = usePermission("notifications");
  const isDenied = permission.status === "denied";
  const needsRequest = permission.status === "undetermined";

  function setNotificationsEnabled(notificationsEnabled: boolean) {
    updateMe.mutate({ notificationsEnabled });
    if (needsRequest) void permission.request();
  }

  return (
    <View className="gap-3">
      <ErrorBanner title="That wasn’t saved" error={updateMe.error} />
      <ListGroup>
        <SwitchRow
          title="Add automatically"
          subtitle="When it’s clear and nothing conflicts"
          checked={me.autoAddShared}
          disabled={!isOnline}
          onChange={(autoAddShared) => updateMe.mutate({ autoAddShared })}
        />
        {!isDenied && (
          <SwitchRow
            title="Notifications"
            subtitle="When events are added or need a look"
            checked={me.notificationsEnabled && !needsRequest}
            disabled={!isOnline}
            onChange={setNotificationsEnabled}
          />
        )}
      </ListGroup>
      {isDenied && (
        <PermissionNotice
          icon={BellOff}
          title="Notifications are off"
          message="Allow them in your phone’s Settings to hear when events are added or need a look."
        />
      )}
    </View>
  );
}
