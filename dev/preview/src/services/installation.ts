const STORAGE_KEY = "preview.installationId";

export function getInstallationId(): string {
  const installationId = localStorage.getItem(STORAGE_KEY) ?? crypto.randomUUID();
  localStorage.setItem(STORAGE_KEY, installationId);
  return installationId;
}
