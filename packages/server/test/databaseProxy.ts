import { connect, createServer } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { listenOnPort } from '../src/services/network';

function connectToDatabase(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/')
    ? connect(`${host}/.s.PGSQL.${port}`)
    : connect(port, host);
}

/** Starts a TCP proxy to `databaseUrl`, with which a test interrupts its own server's connections. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, clientSocket => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connectToDatabase(databaseUrl).setNoDelay();
    for (const socket of [clientSocket, databaseSocket]) {
      sockets.add(socket);
      socket.on('error', () => {});
      socket.on('close', () => sockets.delete(socket));
    }
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${await listenOnPort(proxy, 0, '127.0.0.1')}`;

  /** Closes every connection, and refuses new ones. */
  function startOutage() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }

  onTestFinished(() => {
    startOutage();
    proxy.close();
  });

  return {
    url: url.href,
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    /** Stops forwarding on the open connections without closing them, like a network partition. */
    stopForwarding() {
      sockets.forEach(socket => socket.unpipe());
    },
  };
}
