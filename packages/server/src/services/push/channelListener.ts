// The process's one LISTEN connection. It reconnects until it is closed.

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@spokewatch/shared';
import pg from 'pg';
import type { ServerDependencies } from '../../dependencies';
import { createPool } from '../db/pool';

const RECONNECT_DELAY_MS = 500;
// A connection that only listens sends nothing, so it would not detect a lost peer.
const HEALTH_CHECK_INTERVAL_MS = 10 * SECOND_MS;
const QUERY_TIMEOUT_MS = 5 * SECOND_MS;

interface ChannelListenerOptions {
  handlerByChannel: Record<string, (payload: string) => void>;
  /** Recovers the notifications that were sent while there was no connection. A rejection causes a reconnection. */
  onListening(): Promise<void>;
}

export interface ChannelListener {
  close(): Promise<void>;
}

/** Resolves after the first connection attempt, successful or not. */
export async function startChannelListener(
  { config, logger }: ServerDependencies,
  { handlerByChannel, onListening }: ChannelListenerOptions
): Promise<ChannelListener> {
  const pool = createPool(config.DATABASE_URL, logger, {
    application_name: 'spokewatch-listener',
    max: 1,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const shutdown = new AbortController();

  function handleNotification({
    channel,
    payload = '',
  }: pg.Notification): void {
    try {
      handlerByChannel[channel]?.(payload);
    } catch (error) {
      logger.error({ err: error, channel }, 'Notification handler failed');
    }
  }

  /** Rejects when the connection fails or the listener is closed. */
  async function listenUntilDisconnected(onReady: () => void): Promise<void> {
    const client = await pool.connect();
    const disconnection = new AbortController();
    const signal = AbortSignal.any([shutdown.signal, disconnection.signal]);
    client.on('error', error => disconnection.abort(error));
    client.on('notification', handleNotification);
    try {
      for (const channel of Object.keys(handlerByChannel)) {
        await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      }
      await onListening();
      onReady();
      while (true) {
        await sleep(HEALTH_CHECK_INTERVAL_MS, undefined, { signal });
        await client.query('SELECT 1');
      }
    } finally {
      client.release(true);
    }
  }

  async function listenUntilClosed(onAttemptEnd: () => void): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        await listenUntilDisconnected(onAttemptEnd);
      } catch (error) {
        onAttemptEnd();
        if (!shutdown.signal.aborted) {
          logger.warn({ err: error }, 'LISTEN connection failed');
          await sleep(RECONNECT_DELAY_MS);
        }
      }
    }
    await pool.end();
  }

  let listening: Promise<void>;
  await new Promise<void>(resolve => {
    listening = listenUntilClosed(resolve);
  });
  return {
    async close() {
      shutdown.abort();
      await listening;
    },
  };
}
