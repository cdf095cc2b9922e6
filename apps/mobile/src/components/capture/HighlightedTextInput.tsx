import type { TextInputProps } from "react-native";

import { TextSpan } from "~/components/ui/AppText";
import { AppTextInput } from "~/components/ui/TextField";
import type { TextSegment } from "~/utils/text-ranges";

export interface HighlightedTextInputProps extends Omit<TextInputProps, "children" | "value"> {
  /** The value of the input. */
  segments: TextSegment[];
}

export function HighlightedSpans({ segments }: { segments: TextSegment[] }) {
  return segments.map(({ text, isHighlighted }, index) => (
    <TextSpan key={index} tone={isHighlighted ? "brand" : "primary"}>
      {text}
    </TextSpan>
  ));
}

/** A native `TextInput` takes styled text as children, in place of `value`. */
export function HighlightedTextInput({ segments, ...inputProps }: HighlightedTextInputProps) {
  return (
    <AppTextInput {...inputProps}>
      <TextSpan>
        <HighlightedSpans segments={segments} />
      </TextSpan>
    </AppTextInput>
  );
}
