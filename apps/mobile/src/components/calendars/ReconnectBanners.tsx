import { useAccounts } from "~/hooks/useAccounts";
import { needsReconnect } from "~/utils/accounts";
import { ReconnectBanner } from "./ReconnectBanner";

/** Renders one banner for each signed-out account. `className` applies to each. */
export function ReconnectBanners({ className }: { className?: string }) {
  const { data: accounts = [] } = useAccounts();
  return accounts
    .filter(needsReconnect)
    .map((account) => <ReconnectBanner key={account.id} account={account} className={className} />);
}
