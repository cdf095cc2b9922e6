import type { ReactNode } from "react";

import { AppPressable } from "~/components/ui/AppPressable";
import { AppText } from "~/components/ui/AppText";
import { PageIntro } from "~/components/ui/PageIntro";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StackHeader } from "~/components/ui/StackHeader";
import { StepIndicator } from "~/components/ui/StepIndicator";

const STEP_COUNT = 4;

interface OnboardingFrameProps {
  stepNumber: number;
  title: string;
  description: string;
  /** Defaults to the previous step. */
  onBack?: () => void;
  onSkip?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingFrame({
  stepNumber,
  title,
  description,
  onBack,
  onSkip,
  footer,
  children,
}: OnboardingFrameProps) {
  return (
    <ScreenFrame
      header={
        <StackHeader
          onBack={onBack}
          center={<StepIndicator stepNumber={stepNumber} stepCount={STEP_COUNT} />}
          trailing={
            onSkip && (
              <AppPressable
                onPress={onSkip}
                className="min-h-target min-w-target items-center justify-center"
              >
                <AppText variant="item" tone="secondary">
                  Skip
                </AppText>
              </AppPressable>
            )
          }
        />
      }
      footer={footer}
      contentClassName="gap-5"
    >
      <PageIntro title={title}>{description}</PageIntro>
      {children}
    </ScreenFrame>
  );
}
