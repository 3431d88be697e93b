import { TEST_ALERT } from '../../../test/support/alertFixture';
import { createWebSocketPushGateway } from '../webSocketPushGateway';

let sockets;

class FakeWebSocket {
  static OPEN = 1;
  readyState = 0;
  sentMessages = [];
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  receiveMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  acceptRegistration() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen();
    this.receiveMessage({ type: 'registered' });
  }
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

function connectGateway() {
  const gateway = createWebSocketPushGateway('https://api.spokewatch.test');
  const handleMessage = jest.fn();
  gateway.onMessage(handleMessage);
  gateway.register('token-1');
  sockets[0].acceptRegistration();
  return { gateway, handleMessage, socket: sockets[0] };
}

function measureReconnectDelayMs() {
  const startMs = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

describe('createWebSocketPushGateway', () => {
  it('registers at the push endpoint', () => {
    expect(connectGateway().socket).toMatchObject({
      url: 'wss://api.spokewatch.test/push',
      sentMessages: [{ type: 'register', token: 'token-1' }],
    });
  });

  it('emits only valid alerts', () => {
    const { socket, handleMessage } = connectGateway();

    socket.receiveMessage({ type: 'alert', alert: {} });
    socket.receiveMessage({ type: 'alert', alert: TEST_ALERT });

    expect(handleMessage.mock.calls).toEqual([
      [{ type: 'alert', alert: TEST_ALERT }],
    ]);
  });

  it('emits unauthorized for close code 4401', () => {
    const { socket, handleMessage } = connectGateway();

    socket.onclose({ code: 4401 });

    expect(handleMessage).toHaveBeenCalledWith({ type: 'unauthorized' });
  });

  it('doubles the reconnect delay up to 30 s', () => {
    connectGateway();

    for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
      const delayMs = measureReconnectDelayMs();
      expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
      expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
    }
  });

  it('resets the reconnect delay after a registration', () => {
    connectGateway();
    measureReconnectDelayMs();
    measureReconnectDelayMs();

    sockets.at(-1).acceptRegistration();

    expect(measureReconnectDelayMs()).toBeLessThanOrEqual(1000);
  });

  it('skips the reconnect delay in checkConnection', () => {
    const { gateway, socket } = connectGateway();
    socket.onclose({ code: 1006 });

    gateway.checkConnection();

    expect(sockets).toHaveLength(2);
  });

  it('replaces a socket that does not answer the heartbeat', () => {
    connectGateway();

    jest.advanceTimersByTime(61_000);

    expect(sockets).toHaveLength(2);
  });

  it('keeps a socket that answers the heartbeat', () => {
    const { socket } = connectGateway();

    jest.advanceTimersByTime(45_000);
    socket.receiveMessage({ type: 'pong' });
    jest.advanceTimersByTime(44_000);

    expect(socket.close).not.toHaveBeenCalled();
  });

  it('replaces a socket that does not open', () => {
    createWebSocketPushGateway('https://api.spokewatch.test').register(
      'token-1'
    );

    jest.advanceTimersByTime(16_000);

    expect(sockets).toHaveLength(2);
  });

  it('stays disconnected after unregister', () => {
    const { gateway, socket } = connectGateway();

    gateway.unregister();
    gateway.checkConnection();
    jest.advanceTimersByTime(120_000);

    expect(socket.close).toHaveBeenCalled();
    expect(sockets).toHaveLength(1);
  });
});
