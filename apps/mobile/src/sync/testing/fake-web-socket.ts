export const openedSockets: FakeWebSocket[] = [];

class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    openedSockets.push(this);
  }
}

export function sendTopic(topic: string): void {
  openedSockets.at(-1)?.onmessage?.({ data: JSON.stringify({ topic, captureId: null }) });
}

export function closeSocket(code: number): void {
  openedSockets.at(-1)?.onclose?.({ code });
}

beforeEach(() => {
  openedSockets.length = 0;
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
