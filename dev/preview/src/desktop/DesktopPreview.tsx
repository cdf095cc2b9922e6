import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useState } from "react";

import type { PreviewApi } from "../preview-api-types";
import { PermissionSwitches } from "../system/PermissionSwitches";
import { LoginList } from "./LoginList";
import { MailList } from "./MailList";
import { PanelSection } from "./PanelSection";
import { PhoneFrame } from "./PhoneFrame";
import { PushList } from "./PushList";
import { ShareForm } from "./ShareForm";

const queryClient = new QueryClient();

export function DesktopPreview() {
  const [phone, setPhone] = useState<PreviewApi>();
  useFonts({ Geist_500Medium });

  return (
    <QueryClientProvider client={queryClient}>
      <main className="flex h-screen w-screen items-center justify-center gap-10 bg-sheet px-6 text-sm text-primary">
        <PhoneFrame onLoad={setPhone} />
        <aside aria-label="Dev panel" className="max-h-screen w-96 space-y-3 overflow-y-auto py-4">
          <header className="px-1">
            <h1 className="text-xl tracking-tight">Daycatch preview</h1>
            <p className="text-secondary">This panel stands in for the rest of the phone.</p>
          </header>
          <MailList />
          {phone && (
            <>
              <ShareForm onShare={phone.share} />
              <PushList token={phone.getPushToken()} onTap={phone.tapNotification} />
              <PanelSection title="Permissions">
                <div className="grid grid-cols-2">
                  <PermissionSwitches onChange={phone.setPermission} />
                </div>
              </PanelSection>
            </>
          )}
          <LoginList />
        </aside>
      </main>
    </QueryClientProvider>
  );
}
