import { clsx } from "clsx";
import type { ReactNode } from "react";

interface SystemDialogProps {
  title: string;
  closeLabel: "Cancel" | "Close";
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  dialog?.focus();
}

export function SystemDialog(props: SystemDialogProps) {
  const { title, closeLabel, isFullHeight = false, onClose, children } = props;
  return (
    <dialog
      ref={showModal}
      tabIndex={-1}
      aria-label={title}
      onClose={onClose}
      className={clsx(
        "mb-0 flex max-h-[94%] w-full max-w-full flex-col overflow-hidden rounded-t-sheet",
        "border-t border-raised bg-sheet text-primary outline-none backdrop:bg-scrim",
        isFullHeight ? "h-full" : "pb-6",
      )}
    >
      <header className="flex items-center justify-between gap-3 py-3 pl-5 pr-2">
        <h2 className="truncate text-lg">{title}</h2>
        <button type="button" onClick={onClose} className="h-target px-3 text-brand-solid">
          {closeLabel}
        </button>
      </header>
      {children}
    </dialog>
  );
}
