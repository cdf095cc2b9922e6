import { ApiError } from "./api-error";

export const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

const TIMEOUT_ERROR = { code: "timeout", message: "This is taking longer than usual. Try again." };
const NETWORK_ERROR = {
  code: "network_error",
  message: "We can’t reach Daycatch. Check your connection and try again.",
};

function createTimeoutFetch(timeoutMs: number): typeof fetch {
  return async (input, init) => {
    const callerSignal = input instanceof Request ? input.signal : init?.signal;
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
    const signal = AbortSignal.any([
      timeoutController.signal,
      ...(callerSignal ? [callerSignal] : []),
    ]);

    try {
      return await fetch(input, { ...init, signal });
    } catch (error) {
      if (callerSignal?.aborted) throw error;
      throw new ApiError(0, timeoutController.signal.aborted ? TIMEOUT_ERROR : NETWORK_ERROR);
    } finally {
      clearTimeout(timer);
    }
  };
}

export const fetchWithRequestTimeout = createTimeoutFetch(REQUEST_TIMEOUT_MS);

/** Pass as the `fetch` option of a request that sends a file. */
export const fetchWithUploadTimeout = createTimeoutFetch(UPLOAD_TIMEOUT_MS);
