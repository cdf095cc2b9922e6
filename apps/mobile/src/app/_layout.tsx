import { AppProviders } from "~/components/navigation/AppProviders";
import { RootNavigator } from "~/components/navigation/RootNavigator";
import { SyncController } from "~/sync/SyncController";

export { CrashScreen as ErrorBoundary } from "~/components/navigation/CrashScreen";

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
      <SyncController />
    </AppProviders>
  );
}
