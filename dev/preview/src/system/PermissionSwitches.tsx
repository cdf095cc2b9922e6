import type { PermissionName, PermissionStatus } from "~/device/device-services";
import { usePermissionStore } from "../services/permissions";

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: "calendar", label: "Calendars" },
  { name: "camera", label: "Camera" },
  { name: "microphone", label: "Microphone" },
  { name: "notifications", label: "Notifications" },
];

interface PermissionSwitchesProps {
  onChange: (name: PermissionName, status: PermissionStatus) => void;
}

export function PermissionSwitches({ onChange }: PermissionSwitchesProps) {
  const statuses = usePermissionStore();

  return PERMISSIONS.map(({ name, label }) => (
    <label key={name} className="flex cursor-pointer items-center gap-3 py-1.5">
      <input
        type="checkbox"
        checked={statuses[name] !== "denied"}
        onChange={(event) => onChange(name, event.target.checked ? "granted" : "denied")}
        className="size-icon accent-brand-solid"
      />
      {label}
    </label>
  ));
}
