import Share from "lucide-react-native/icons/share";
import { useState } from "react";

import { ActionButton } from "~/components/ui/ActionButton";
import { AppText } from "~/components/ui/AppText";
import { ButtonRow } from "~/components/ui/ButtonRow";
import { CopyButton } from "~/components/ui/CopyButton";
import { Card } from "~/components/ui/ListGroup";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { useDeviceServices } from "~/device/DeviceServicesContext";

const REQUEST_TEXT =
  "Hello, I’d like to use Daycatch with my Microsoft 365 calendar, and it needs an admin’s approval. " +
  "It uses the delegated Calendars.ReadWrite permission to check my events for conflicts and to add events for me. " +
  "It can’t read mail or files. Could you approve it?";

interface AdminConsentProps {
  adminConsentUrl: string | null;
}

export function AdminConsentSheet({
  adminConsentUrl,
  onClose,
}: AdminConsentProps & { onClose: () => void }) {
  const { openShareSheet } = useDeviceServices();
  const message = [REQUEST_TEXT, adminConsentUrl].filter(Boolean).join("\n\n");

  return (
    <ModalSheet
      title="Ask your IT team"
      subtitle="Send this, and try again once they’ve approved Daycatch."
      onClose={onClose}
      footer={
        <ButtonRow>
          <CopyButton text={message} />
          <ActionButton label="Share" icon={Share} onPress={() => void openShareSheet(message)} />
        </ButtonRow>
      }
    >
      <Card className="gap-3 p-4">
        <AppText variant="subtitle">{REQUEST_TEXT}</AppText>
        {adminConsentUrl !== null && (
          <AppText variant="detail" tone="brand" numberOfLines={1}>
            {adminConsentUrl}
          </AppText>
        )}
      </Card>
    </ModalSheet>
  );
}

export function AdminConsentButton({ adminConsentUrl }: AdminConsentProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionButton
        label="Get a message for IT"
        variant="secondary"
        size="compact"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AdminConsentSheet
          adminConsentUrl={adminConsentUrl}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
