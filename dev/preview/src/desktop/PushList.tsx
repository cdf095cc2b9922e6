import { z } from "zod";

import type { PreviewApi } from "../preview-api-types";
import { PanelSection } from "./PanelSection";
import { useFakesList } from "./useFakesList";

const MAX_VISIBLE_PUSHES = 3;

const pushSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: z.record(z.string(), z.string()),
});

interface PushListProps {
  token: string;
  onTap: PreviewApi["tapNotification"];
}

export function PushList({ token, onTap }: PushListProps) {
  const { items, message } = useFakesList(`/push/messages?token=${token}`, pushSchema, "None yet.");
  const latestPushes = items.slice(-MAX_VISIBLE_PUSHES).reverse();

  return (
    <PanelSection title="Notifications" message={message}>
      {latestPushes.map(({ title, body, data }, index) => (
        <button
          key={index}
          type="button"
          onClick={() => onTap(data)}
          className="block w-full rounded-tile bg-control px-3 py-2 text-left hover:bg-brand-tint"
        >
          {title}
          <span className="block text-xs text-secondary">{body}</span>
        </button>
      ))}
    </PanelSection>
  );
}
