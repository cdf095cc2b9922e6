import { usePermission } from "~/device/usePermission";
import { ACCOUNT_OPTION_IDS, type AccountOptionId } from "~/utils/account-options";

/** Lists the kinds of account that can be connected, without the device's while access is denied. */
export function useAvailableOptionIds(): AccountOptionId[] {
  const isDeviceDenied = usePermission("calendar").status === "denied";
  return ACCOUNT_OPTION_IDS.filter((optionId) => optionId !== "device" || !isDeviceDenied);
}
