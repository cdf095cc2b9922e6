import { SystemDialog } from "./SystemDialog";

export function ShareDialog({ message, onClose }: { message: string; onClose: () => void }) {
  return (
    <SystemDialog title="Share sheet" closeLabel="Close" onClose={onClose}>
      <p className="mx-4 whitespace-pre-wrap break-words rounded-card bg-panel p-4">{message}</p>
      <button
        type="button"
        onClick={() => void navigator.clipboard.writeText(message).then(onClose)}
        className="mx-4 mt-3 h-button rounded-pill bg-control"
      >
        Copy message
      </button>
    </SystemDialog>
  );
}
