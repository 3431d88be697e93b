// Reads, writes, times out and closes the socket of one tracker.

import type { Socket } from 'node:net';
import { SECOND_MS, TRACKER_OFFLINE_TIMEOUT_MS } from '@spokewatch/shared';
import type { Logger } from 'pino';
import { ApiError } from '../errors';
import { ProtocolError } from './protocolError';
import { StreamDecoder, type TrackerMessage } from './streamDecoder';
import type { TrackerSession } from './trackerSession';

export const IMEI_TIMEOUT_MS = 15 * SECOND_MS;
export const IDLE_TIMEOUT_MS = TRACKER_OFFLINE_TIMEOUT_MS;
export const CLOSE_TIMEOUT_MS = 10 * SECOND_MS;

const IMEI_ACCEPTED = Buffer.of(1);
const IMEI_REFUSED = Buffer.of(0);

export class TrackerConnection {
  private readonly decoder = new StreamDecoder();
  private session: TrackerSession | null = null;
  private timeout: NodeJS.Timeout | undefined;
  private isHandlingChunk = false;
  private isClosing = false;

  constructor(
    private readonly socket: Socket,
    private readonly logger: Logger,
    private readonly openSession: (
      imei: string
    ) => Promise<TrackerSession | null>
  ) {}

  /**
   * Handles messages in order, and resolves when the connection has closed.
   * Any failure closes it, because the tracker would attribute a later
   * acknowledgement to the frame that failed.
   */
  async handleMessages(): Promise<void> {
    const { remoteAddress } = this.socket;
    this.startTimeout(IMEI_TIMEOUT_MS);
    try {
      // The iterator applies backpressure while a chunk is being handled.
      for await (const chunk of this.socket) {
        this.isHandlingChunk = true;
        await this.handleChunk(chunk);
        this.isHandlingChunk = false;
        if (this.isClosing) {
          break;
        }
      }
    } catch (error) {
      this.logger[this.getLogLevel(error)](
        { err: error, remoteAddress, trackerId: this.session?.trackerId },
        'Teltonika connection was closed'
      );
    } finally {
      clearTimeout(this.timeout);
      this.socket.destroy();
    }
  }

  /** Closes the connection once the message in progress has been answered. */
  requestClose(): void {
    this.isClosing = true;
    if (this.isHandlingChunk && !this.socket.destroyed) {
      this.startTimeout(CLOSE_TIMEOUT_MS);
    } else {
      this.socket.destroy();
    }
  }

  private async handleChunk(chunk: Buffer): Promise<void> {
    // Input does not extend IMEI_TIMEOUT_MS.
    if (this.session) {
      this.timeout?.refresh();
    }
    for (const message of this.decoder.decodeChunk(chunk)) {
      await this.handleMessage(message);
      if (this.isClosing) {
        return;
      }
    }
    // One command serves all the frames in `chunk`, which were sent before the tracker could receive it.
    const command = await this.session?.prepareCommand();
    if (command) {
      await this.writeBytes(command);
    }
  }

  private async handleMessage(message: TrackerMessage): Promise<void> {
    if (message.type === 'imei') {
      await this.authenticateImei(message.imei);
      return;
    }
    const acknowledgement = await this.session?.handleFrame(message);
    if (acknowledgement) {
      await this.writeBytes(acknowledgement);
    }
  }

  private async authenticateImei(imei: string): Promise<void> {
    this.startTimeout(IDLE_TIMEOUT_MS);
    this.session = await this.openSession(imei);
    if (!this.session) {
      await this.writeBytes(IMEI_REFUSED);
      // The whole IMEI is a credential once it is imported, so it is not logged.
      throw new ApiError(
        'unauthorized',
        `The IMEI that ends in ${imei.slice(-4)} is unknown`
      );
    }
    await this.writeBytes(IMEI_ACCEPTED);
  }

  /** Resolves when the operating system has accepted `bytes`, so unread output never accumulates. */
  private writeBytes(bytes: Buffer): Promise<void> {
    return new Promise(resolve => {
      this.socket.write(bytes, error => {
        if (error) {
          this.isClosing = true;
        }
        resolve();
      });
    });
  }

  private startTimeout(timeoutMs: number): void {
    clearTimeout(this.timeout);
    this.timeout = setTimeout(
      () => this.socket.destroy(new Error(`Timed out after ${timeoutMs} ms`)),
      timeoutMs
    );
  }

  private getLogLevel(error: unknown): 'debug' | 'warn' | 'error' {
    // An error between chunks is a reset or a timeout, both routine on a cellular network.
    if (!this.isHandlingChunk) {
      return 'debug';
    }
    return error instanceof ProtocolError || error instanceof ApiError
      ? 'warn'
      : 'error';
  }
}
