import { useRouter } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Mic from "lucide-react-native/icons/mic";
import Share from "lucide-react-native/icons/share";
import Type from "lucide-react-native/icons/type";
import { View } from "react-native";

import { AppPressable } from "~/components/ui/AppPressable";
import { AppText, TextSpan } from "~/components/ui/AppText";
import { ButtonRow } from "~/components/ui/ButtonRow";
import { Icon } from "~/components/ui/Icon";
import { ModalSheet, type ModalSheetProps } from "~/components/ui/ModalSheet";

const CAPTURE_OPTIONS = [
  { path: "/capture/photo", label: "Photo", hint: "Snap a flyer", icon: Camera },
  { path: "/capture/voice", label: "Voice", hint: "Just say it", icon: Mic },
  { path: "/capture/text", label: "Text", hint: "Type or paste", icon: Type },
];

export function CaptureSheet({ isOpen, onClose }: Pick<ModalSheetProps, "isOpen" | "onClose">) {
  const router = useRouter();

  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Capture events"
      subtitle="One date, or a whole term’s worth."
    >
      <ButtonRow>
        {CAPTURE_OPTIONS.map(({ path, label, hint, icon }) => (
          <AppPressable
            key={path}
            aria-label={label}
            accessibilityHint={hint}
            onPress={() => {
              onClose();
              router.push(path);
            }}
            className="grow items-center rounded-card border border-subtle bg-panel px-1 py-4"
          >
            <View className="mb-3 size-[60px] items-center justify-center rounded-pill bg-brand-tint">
              <Icon icon={icon} size={26} tone="brand" strokeWidth={1.75} />
            </View>
            <AppText variant="subheading">{label}</AppText>
            <AppText variant="detail" tone="secondary" className="pt-0.5 text-center">
              {hint}
            </AppText>
          </AppPressable>
        ))}
      </ButtonRow>
      <View className="flex-row items-center gap-3 px-2 pb-1">
        <Icon icon={Share} tone="secondary" />
        <AppText variant="detail" tone="secondary" className="flex-1">
          In another app? Tap{" "}
          <TextSpan tone="primary" weight="semibold">
            Share
          </TextSpan>
          , then{" "}
          <TextSpan tone="primary" weight="semibold">
            Daycatch
          </TextSpan>{" "}
          to send an email, message or page.
        </AppText>
      </View>
    </ModalSheet>
  );
}
