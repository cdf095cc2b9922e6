import type { ErrorBody } from "~/api/api-error";
import { configureApiClient } from "~/api/client";
import { client } from "~/api/generated/client.gen";

/** A function of the generated SDK, such as `getMe`. */
type Operation = (options: never) => Promise<{ data: unknown }>;
type ResponseOf<Op extends Operation> = Exclude<Awaited<ReturnType<Op>>["data"], undefined>;
type RequestOf<Op extends Operation> = Pick<
  NonNullable<Parameters<Op>[0]>,
  "auth" | "body" | "path" | "query"
>;

interface RecordedRequest {
  route: string;
  parameters: { auth?: unknown; body?: unknown; path?: unknown; query?: unknown };
}

const handlers = new Map<
  string,
  (parameters: RecordedRequest["parameters"]) => Promise<Response>
>();
const recordedRequests = new Map<unknown, RecordedRequest>();

/** Calls `operation` with a client that returns the route, such as `GET /me`, and sends nothing. */
function getRoute(operation: Operation): string {
  const routeClient = Object.fromEntries(
    ["get", "post", "put", "patch", "delete"].map((method) => [
      method,
      ({ url }: { url: string }) => `${method.toUpperCase()} ${url}`,
    ]),
  );
  return operation({ client: routeClient } as never) as unknown as string;
}

function createResponse(status: number, body: unknown): Response {
  if (body === undefined) return new Response(null, { status: 204 });
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}

function handleRequest(request: unknown, init?: RequestInit): Promise<Response> {
  const recordedRequest = recordedRequests.get(request);
  const handler = recordedRequest && handlers.get(recordedRequest.route);
  if (!handler) {
    const message = `fakeApi has no handler for route=${recordedRequest?.route}`;
    return Promise.resolve(createResponse(404, { code: "no_handler", message }));
  }
  return new Promise((resolve, reject) => {
    init?.signal?.addEventListener("abort", () => reject(new Error("The request was aborted")));
    handler(recordedRequest.parameters).then(resolve, reject);
  });
}

/** Answers at the `fetch` level, so the real client, validation and error handling run. */
export const fakeApi = {
  setHandler<Op extends Operation>(
    operation: Op,
    handler: (request: RequestOf<Op>) => ResponseOf<Op> | Promise<ResponseOf<Op>>,
  ): void {
    handlers.set(getRoute(operation), async (parameters) =>
      createResponse(200, await handler(parameters as RequestOf<Op>)),
    );
  },

  /** Omit `body` for a 204 response. */
  setResponse<Op extends Operation>(operation: Op, body?: ResponseOf<Op>): void {
    handlers.set(getRoute(operation), () => Promise.resolve(createResponse(200, body)));
  },

  setError(operation: Operation, { status, ...body }: ErrorBody & { status: number }): void {
    handlers.set(getRoute(operation), () => Promise.resolve(createResponse(status, body)));
  },

  setNetworkError(operation: Operation): void {
    handlers.set(getRoute(operation), () =>
      Promise.reject(new TypeError("Network request failed")),
    );
  },

  /** The request stays open until it times out. */
  setPending(operation: Operation): void {
    handlers.set(getRoute(operation), () => new Promise(() => undefined));
  },

  getRequests<Op extends Operation>(operation: Op): RequestOf<Op>[] {
    const route = getRoute(operation);
    return [...recordedRequests.values()]
      .filter((request) => request.route === route)
      .map(({ parameters }) => parameters as RequestOf<Op>);
  },
};

configureApiClient("http://api.test");
client.interceptors.request.use((request, { url, auth, body, path, query }) => {
  recordedRequests.set(request, {
    route: `${request.method} ${url}`,
    parameters: { auth, body, path, query },
  });
  return request;
});

beforeEach(() => {
  handlers.clear();
  recordedRequests.clear();
  globalThis.fetch = handleRequest;
});
