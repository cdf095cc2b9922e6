import { setPermission } from "../services/permissions";
import { PermissionSwitches } from "./PermissionSwitches";
import { SystemDialog } from "./SystemDialog";

export function SettingsDialog({ onClose }: { onClose: () => void }) {
  return (
    <SystemDialog title="Phone settings" closeLabel="Close" onClose={onClose}>
      <p className="px-5 pb-2 text-sm text-secondary">Allow Daycatch to access</p>
      <div className="mx-4 grid gap-2 rounded-card bg-panel p-4">
        <PermissionSwitches onChange={setPermission} />
      </div>
    </SystemDialog>
  );
}
