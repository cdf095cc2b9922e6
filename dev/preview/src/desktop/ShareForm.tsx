import { useState } from "react";

import type { PreviewApi } from "../preview-api-types";
import { PanelSection } from "./PanelSection";

const BUTTON_CLASSES =
  "flex h-chip cursor-pointer items-center justify-center rounded-pill bg-control hover:bg-brand-tint";

async function encodeFile(file: File) {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  return { name: file.name, mimeType: file.type, base64 };
}

export function ShareForm({ onShare }: { onShare: PreviewApi["share"] }) {
  const [text, setText] = useState("");

  function shareText() {
    onShare({ text });
    setText("");
  }

  async function shareFiles(input: HTMLInputElement) {
    const files = await Promise.all(Array.from(input.files ?? [], encodeFile));
    input.value = "";
    onShare({ files });
  }

  return (
    <PanelSection title="Share to Daycatch">
      <form action={shareText} className="grid grid-cols-2 gap-2">
        <textarea
          required
          rows={2}
          aria-label="Text or link to share"
          placeholder="Paste a message, a newsletter or a link"
          value={text}
          onChange={(event) => setText(event.target.value)}
          className="col-span-2 rounded-tile border border-input bg-canvas px-3 py-2 placeholder:text-tertiary focus:border-brand-solid"
        />
        <button className={BUTTON_CLASSES}>Share text</button>
        <label className={BUTTON_CLASSES}>
          Share files
          <input hidden multiple type="file" onChange={(event) => void shareFiles(event.target)} />
        </label>
      </form>
    </PanelSection>
  );
}
