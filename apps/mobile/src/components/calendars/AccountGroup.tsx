import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { View } from "react-native";

import type { AccountResponse } from "~/api/generated";
import { IconButton } from "~/components/ui/IconButton";
import { Tile } from "~/components/ui/IconTile";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { ProviderIcon } from "~/components/ui/ProviderIcon";
import { StatusBadge } from "~/components/ui/StatusBadge";
import { useAccountDescription } from "~/hooks/useAccountDescription";
import { getProviderName, needsReconnect } from "~/utils/accounts";
import { AccountMenuSheet } from "./AccountMenuSheet";
import { CalendarRow } from "./CalendarRow";
import { RemoveAccountSheet } from "./RemoveAccountSheet";

export function AccountGroup({ account }: { account: AccountResponse }) {
  const [openSheet, setOpenSheet] = useState<"menu" | "remove" | null>(null);
  const description = useAccountDescription(account);
  const name = getProviderName(account);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          title={name}
          titleAccessory={
            needsReconnect(account) && <StatusBadge label="Signed out" tone="warning" />
          }
          subtitle={description}
          subtitleLineLimit={1}
          leading={
            <Tile>
              <ProviderIcon provider={account.provider} />
            </Tile>
          }
          action={
            <View className="-mr-3">
              <IconButton
                icon={Ellipsis}
                variant="plain"
                label={`Options for ${name}, ${description}`}
                onPress={() => setOpenSheet("menu")}
              />
            </View>
          }
        />
        {account.calendars.map((calendar) => (
          <CalendarRow key={calendar.id} calendar={calendar} />
        ))}
      </ListGroup>
      {openSheet === "menu" && (
        <AccountMenuSheet
          account={account}
          onRemove={() => setOpenSheet("remove")}
          onClose={closeSheet}
        />
      )}
      {openSheet === "remove" && <RemoveAccountSheet account={account} onClose={closeSheet} />}
    </>
  );
}
