import { z } from "zod";

const DEFAULT_MESSAGE = "Something went wrong on our side. Try again in a moment.";

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).nullish(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A failed request. Unlike other errors, its `message` is written for the user. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  /** The HTTP status, or 0 when `code` is `timeout` or `network_error`. */
  readonly status: number;
  readonly code: string;
  /** Messages by the name of the request field. */
  readonly fieldErrors: Partial<Record<string, string>>;

  constructor(status: number, { code, message, fieldErrors }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors ?? {};
  }
}

/** `body` can be anything, because a proxy may answer in place of the API. */
export function parseApiError(status: number, body: unknown): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  return new ApiError(status, data ?? { code: "unexpected_response", message: DEFAULT_MESSAGE });
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : DEFAULT_MESSAGE;
}

export function getFieldError(error: unknown, fieldName: string): string | undefined {
  return error instanceof ApiError ? error.fieldErrors[fieldName] : undefined;
}
