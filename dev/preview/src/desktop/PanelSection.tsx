import type { ReactNode } from "react";

interface PanelSectionProps {
  title: string;
  /** Shown below the title, for example in place of an empty list. */
  message?: string;
  children: ReactNode;
}

export function PanelSection({ title, message, children }: PanelSectionProps) {
  return (
    <section className="space-y-2 rounded-field border border-subtle bg-panel px-4 py-3">
      <h2 className="text-xs uppercase tracking-wider text-brand-solid">{title}</h2>
      {message && <p className="text-tertiary">{message}</p>}
      {children}
    </section>
  );
}
