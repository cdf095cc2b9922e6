import Building from "lucide-react-native/icons/building";

import type { OAuthOutcome } from "~/auth/oauth-flow";
import { WarningNotice } from "~/components/ui/WarningNotice";
import type { ConnectionState } from "~/hooks/useConnectAccount";
import type { AccountOptionId } from "~/utils/account-options";
import { AdminConsentButton } from "./AdminConsentSheet";

/** Microsoft's approval page may not redirect, which looks like a cancelled work sign-in. */
export function mayNeedAdminConsent(
  optionId: AccountOptionId,
  state: ConnectionState | undefined,
): state is OAuthOutcome {
  return (
    state?.status === "adminConsentRequired" ||
    (state?.status === "cancelled" && optionId === "outlookWork")
  );
}

interface AdminConsentNoticeProps {
  optionId: AccountOptionId;
  state: ConnectionState | undefined;
}

export function AdminConsentNotice({ optionId, state }: AdminConsentNoticeProps) {
  if (!mayNeedAdminConsent(optionId, state)) return null;

  return (
    <WarningNotice
      icon={Building}
      title={
        state.status === "cancelled"
          ? "Did Microsoft ask for approval?"
          : "Your IT team has to approve this"
      }
      message="Many workplaces approve an app once before anyone can connect a calendar. Your other calendars work in the meantime."
    >
      <AdminConsentButton adminConsentUrl={state.adminConsentUrl} />
    </WarningNotice>
  );
}
