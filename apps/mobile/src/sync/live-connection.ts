import { z } from "zod";

import { getBackoffDelayMs } from "./backoff";

const UNAUTHENTICATED_CLOSE_CODE = 4401;

const messageSchema = z.object({ topic: z.string() });

interface LiveConnectionOptions {
  apiBaseUrl: string;
  token: string;
  /** Receives `ready` after each connection, then the topic of each update. */
  onTopic: (topic: string) => void;
  onUnauthenticated: () => void;
}

/** Keeps a WebSocket open until the returned function is called. */
export function openLiveConnection(options: LiveConnectionOptions): () => void {
  const { apiBaseUrl, token, onTopic, onUnauthenticated } = options;
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket() {
    socket = new WebSocket(`${apiBaseUrl.replace(/^http/, "ws")}/live`);
    // The token is a message, because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event: MessageEvent<string>) => {
      failureCount = 0;
      onTopic(messageSchema.parse(JSON.parse(event.data)).topic);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) onUnauthenticated();
      else reconnectTimer = setTimeout(connectSocket, getBackoffDelayMs(++failureCount));
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
