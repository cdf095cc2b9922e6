import type { LucideIcon } from "lucide-react-native";
import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import Link from "lucide-react-native/icons/link";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Mic from "lucide-react-native/icons/mic";
import Repeat from "lucide-react-native/icons/repeat";
import Type from "lucide-react-native/icons/type";

import type { CaptureSource } from "~/api/generated";

/** What a capture holds, however it arrived. Users see these nouns. */
export type ContentKind = "photo" | "voice note" | "text" | "link" | "file" | "routine";

const SOURCES: Record<CaptureSource, { label: string; kind: ContentKind; icon: LucideIcon }> = {
  photo: { label: "Photo", kind: "photo", icon: Image },
  voice: { label: "Voice note", kind: "voice note", icon: Mic },
  text: { label: "Text", kind: "text", icon: Type },
  file: { label: "File", kind: "file", icon: FileText },
  share_text: { label: "Shared text", kind: "text", icon: MessageSquareText },
  share_url: { label: "Shared link", kind: "link", icon: Link },
  share_image: { label: "Shared photo", kind: "photo", icon: Image },
  share_file: { label: "Shared file", kind: "file", icon: FileText },
  routine: { label: "Routine", kind: "routine", icon: Repeat },
};

export function getSourceLabel(source: CaptureSource): string {
  return SOURCES[source].label;
}

export function getSourceIcon(source: CaptureSource): LucideIcon {
  return SOURCES[source].icon;
}

export function getContentKind(source: CaptureSource): ContentKind {
  return SOURCES[source].kind;
}
