import { z } from "zod";

import { PanelSection } from "./PanelSection";
import { useFakesList } from "./useFakesList";

const loginSchema = z.object({ email: z.string(), provider: z.string(), description: z.string() });

export function LoginList() {
  const { items, message } = useFakesList("/logins", loginSchema);

  return (
    <PanelSection title="Test logins" message={message}>
      {items.map(({ email, provider, description }) => (
        <div key={`${provider}:${email}`}>
          <p className="flex justify-between gap-3">
            <span className="select-all">{email}</span>
            <span className="capitalize text-secondary">{provider}</span>
          </p>
          <p className="text-xs text-tertiary">{description}</p>
        </div>
      ))}
    </PanelSection>
  );
}
