import { useEffect } from "react";
import { z } from "zod";

import { SystemDialog } from "./SystemDialog";

// A browser cannot open daycatch://, so the fakes server's /app-redirect page posts the URL.
const redirectMessageSchema = z.object({ type: z.literal("daycatch-oauth"), url: z.string() });

interface AuthBrowserProps {
  url: string;
  onClose: (redirectUrl: string | null) => void;
}

export function AuthBrowser({ url, onClose }: AuthBrowserProps) {
  useEffect(() => {
    const handleMessage = (event: MessageEvent) => {
      const message = redirectMessageSchema.safeParse(event.data);
      if (message.success) onClose(message.data.url);
    };
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onClose]);

  return (
    <SystemDialog
      title={new URL(url).host}
      closeLabel="Cancel"
      isFullHeight
      onClose={() => onClose(null)}
    >
      <iframe title="Sign-in browser" src={url} className="w-full flex-1" />
    </SystemDialog>
  );
}
