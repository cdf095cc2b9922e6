import { z } from "zod";

export const MAX_ROUTINE_NAME_LENGTH = 60;

export const routineNameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Give it a name.")
    .max(MAX_ROUTINE_NAME_LENGTH, `Use up to ${MAX_ROUTINE_NAME_LENGTH} characters.`),
});
