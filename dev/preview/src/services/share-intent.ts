import { create } from "zustand";

import type { SharedContent, ShareIntent } from "~/device/device-services";

export const useShareIntent = create<ShareIntent>((set) => ({
  content: null,
  clear: () => set({ content: null }),
}));

export function shareContent(content: SharedContent): void {
  useShareIntent.setState({ content });
}
