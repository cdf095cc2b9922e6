import { openLiveConnection } from "./live-connection";
import { closeSocket, openedSockets } from "./testing/fake-web-socket";

const ABNORMAL_CLOSE_CODE = 1006;

function openConnection() {
  jest.useFakeTimers();
  return openLiveConnection({
    apiBaseUrl: "https://api.test",
    token: "session-token",
    onTopic: jest.fn(),
    onUnauthenticated: jest.fn(),
  });
}

test("sends the token in the first message instead of the URL", () => {
  openConnection();

  openedSockets[0]?.onopen?.();

  expect(openedSockets[0]?.url).toBe("wss://api.test/live");
  expect(openedSockets[0]?.send).toHaveBeenCalledWith('{"token":"session-token"}');
});

test("waits longer before each reconnection", () => {
  openConnection();

  closeSocket(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersByTime(1250);
  closeSocket(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersByTime(1250);
  expect(openedSockets).toHaveLength(2);

  jest.advanceTimersByTime(1250);
  expect(openedSockets).toHaveLength(3);
});

test("does not reconnect with a rejected token", () => {
  openConnection();

  closeSocket(4401);
  jest.runAllTimers();

  expect(openedSockets).toHaveLength(1);
});

test("cancels a pending reconnection when it is closed", () => {
  const closeConnection = openConnection();
  closeSocket(ABNORMAL_CLOSE_CODE);

  closeConnection();
  jest.runAllTimers();

  expect(openedSockets).toHaveLength(1);
});
