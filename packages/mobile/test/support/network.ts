import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { apiPort } from './server';

/** Starts the phone's network: a TCP proxy to the server, which a test can observe and cut. */
export async function startNetwork() {
  const sockets = new Set();
  const statusListeners = new Set();
  const requestLines = [];
  let isConnected = true;
  let isServerReachable = true;

  const proxy = createServer(socket => {
    if (!isConnected || !isServerReachable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(apiPort, '127.0.0.1'), socket, () =>
      sockets.delete(socket)
    );
    socket.on('data', chunk =>
      requestLines.push(...(/^[A-Z]+ \S+(?= HTTP)/.exec(chunk) ?? []))
    );
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function destroySockets() {
    sockets.forEach(socket => socket.destroy());
  }

  const url = `http://127.0.0.1:${proxy.address().port}`;
  return {
    url,
    /** Resolves once the requests that the app has already started have reached the proxy. */
    waitForRoundTrip: async () => (await fetch(`${url}/health`)).text(),
    /** Counts the requests whose method and URL, such as `GET /bikes`, contain `text`. */
    countRequests: text =>
      requestLines.filter(line => line.includes(text)).length,
    status: {
      onChange(listener) {
        statusListeners.add(listener);
        listener(isConnected);
        return () => statusListeners.delete(listener);
      },
    },
    setAirplaneMode(isEnabled) {
      isConnected = !isEnabled;
      destroySockets();
      statusListeners.forEach(listener => listener(isConnected));
    },
    /** Makes requests fail while the phone still reports a network. */
    setServerReachable(value) {
      isServerReachable = value;
      destroySockets();
    },
    stop() {
      proxy.close();
      destroySockets();
    },
  };
}
