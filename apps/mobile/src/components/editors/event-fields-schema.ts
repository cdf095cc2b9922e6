import { z } from "zod";

import { formatNumber } from "~/utils/text";

const createOptionalTextSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, `Use up to ${formatNumber(maxLength)} characters.`)
    .transform((text) => text || null);

export const eventFieldsSchema = z.object({
  title: z.string().trim().min(1, "Give it a title.").max(200, "Use up to 200 characters."),
  location: createOptionalTextSchema(500),
  notes: createOptionalTextSchema(4000),
});

export type EventFields = z.output<typeof eventFieldsSchema>;
