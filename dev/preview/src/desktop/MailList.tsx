import { z } from "zod";

import { PanelSection } from "./PanelSection";
import { useFakesList } from "./useFakesList";

const mailSchema = z.object({ to: z.string(), code: z.string().nullable() });

export function MailList() {
  const { items, message } = useFakesList("/mail/messages", mailSchema, "No code sent yet.");
  const latestMail = items.at(-1);

  return (
    <PanelSection title="Latest email code" message={message}>
      {latestMail && (
        <p className="flex items-baseline justify-between gap-3">
          <span className="truncate text-secondary">{latestMail.to}</span>
          <span className="select-all text-xl tracking-widest">{latestMail.code}</span>
        </p>
      )}
    </PanelSection>
  );
}
