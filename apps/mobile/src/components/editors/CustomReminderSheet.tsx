import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

import { ActionButton } from "~/components/ui/ActionButton";
import { ModalSheet } from "~/components/ui/ModalSheet";
import { SegmentedControl } from "~/components/ui/SegmentedControl";
import { MINUTES_PER_UNIT } from "~/utils/durations";
import { MAX_REMINDER_MINUTES } from "~/utils/reminders";
import { FormTextField } from "./FormTextField";

const UNIT_OPTIONS = [
  { value: "minute", label: "Minutes" },
  { value: "hour", label: "Hours" },
  { value: "day", label: "Days" },
  { value: "week", label: "Weeks" },
] as const;

const reminderSchema = z
  .object({
    amount: z.string().trim().regex(/^\d+$/, "Enter a whole number."),
    unit: z.enum(UNIT_OPTIONS.map(({ value }) => value)),
  })
  .transform(({ amount, unit }) => ({ offsetMinutes: Number(amount) * MINUTES_PER_UNIT[unit] }))
  .refine(({ offsetMinutes }) => offsetMinutes <= MAX_REMINDER_MINUTES, {
    path: ["amount"],
    error: "A reminder can be up to 4 weeks before.",
  });

interface CustomReminderSheetProps {
  onAdd: (offsetMinutes: number) => void;
  onClose: () => void;
}

export function CustomReminderSheet({ onAdd, onClose }: CustomReminderSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reminderSchema),
    defaultValues: { amount: "2", unit: "hour" as const },
  });
  const submitForm = () => void handleSubmit(({ offsetMinutes }) => onAdd(offsetMinutes))();

  return (
    <ModalSheet
      title="Custom reminder"
      onClose={onClose}
      footer={<ActionButton label="Add reminder" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="amount"
        label="How long before"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Controller
        control={control}
        name="unit"
        render={({ field }) => (
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </ModalSheet>
  );
}
