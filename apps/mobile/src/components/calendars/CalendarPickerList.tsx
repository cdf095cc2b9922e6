import { View } from "react-native";

import type { AccountResponse } from "~/api/generated";
import { CalendarDot } from "~/components/ui/CalendarDot";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { Section } from "~/components/ui/SectionHeading";
import { RadioRow } from "~/components/ui/SelectionRows";
import { SkeletonGroup } from "~/components/ui/SkeletonRow";
import { useAccountDescription } from "~/hooks/useAccountDescription";
import { useAccounts } from "~/hooks/useAccounts";
import { getProviderName, needsReconnect } from "~/utils/accounts";
import { CalendarMarkers } from "./CalendarMarkers";
import { ReconnectButton } from "./ReconnectButton";

interface CalendarPickerListProps {
  selectedId: string | null | undefined;
  onSelect: (calendarId: string) => void;
  showsMarkers?: boolean;
}

/** Lists the calendars that accept new events, by account. */
export function CalendarPickerList(listProps: CalendarPickerListProps) {
  const accountsQuery = useAccounts();
  const accounts = accountsQuery.data?.filter(({ calendars }) =>
    calendars.some((calendar) => calendar.writable),
  );

  return (
    <View className="gap-5">
      {!accounts && <QueryStatusBanner query={accountsQuery} subject="your calendars" />}
      {accountsQuery.isLoading && <SkeletonGroup leading="none" />}
      {accounts?.length === 0 && (
        <ListGroup>
          <ListRow
            title="No calendar to add to"
            subtitle="Connect one that you can edit, in Calendars."
          />
        </ListGroup>
      )}
      {accounts?.map((account) => (
        <AccountSection key={account.id} account={account} {...listProps} />
      ))}
    </View>
  );
}

function AccountSection({
  account,
  selectedId,
  onSelect,
  showsMarkers = false,
}: CalendarPickerListProps & { account: AccountResponse }) {
  const description = useAccountDescription(account);
  const calendars = account.calendars.filter((calendar) => calendar.writable);

  return (
    <Section title={getProviderName(account)} detail={description}>
      <ListGroup>
        {calendars.map(({ id, name, color }) =>
          needsReconnect(account) ? (
            <ListRow
              key={id}
              title={name}
              subtitle="Reconnect to add"
              subtitleTone="warning"
              leading={<CalendarDot color={color} />}
              action={<ReconnectButton account={account} />}
            />
          ) : (
            <RadioRow
              key={id}
              title={name}
              titleAccessory={showsMarkers && <CalendarMarkers calendarId={id} />}
              leading={<CalendarDot color={color} />}
              checked={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ),
        )}
      </ListGroup>
    </Section>
  );
}
