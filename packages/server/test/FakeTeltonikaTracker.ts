import { connect, type Socket } from 'node:net';
import type { AvlRecord } from '../src/services/teltonika/recordCodec';
import {
  type CodecName,
  encodeImei,
  encodeRecordFrame,
  encodeResponseFrame,
} from './teltonikaFrames';

/** The tracker's side of one connection to a Teltonika listener on the loopback address. Await each read before the next. */
export class FakeTeltonikaTracker {
  readonly socket: Socket;
  private unreadBytes = Buffer.alloc(0);
  private notifyReader = (): void => {};

  constructor(port: number) {
    this.socket = connect({ host: '127.0.0.1', port, noDelay: true });
    this.socket.on('data', chunk => {
      this.unreadBytes = Buffer.concat([this.unreadBytes, chunk]);
      this.notifyReader();
    });
    this.socket.on('close', () => this.notifyReader());
    // `close` follows every error, and fails the read in progress.
    this.socket.on('error', () => {});
  }

  sendBytes(...buffers: Buffer[]): void {
    this.socket.write(Buffer.concat(buffers));
  }

  /** Returns whether the server accepted `imei`. */
  async sendImei(imei: string): Promise<boolean> {
    this.sendBytes(encodeImei(imei));
    return (await this.readBytes(1)).readUInt8() === 1;
  }

  /** Returns the acknowledged record count. */
  sendRecords(records: AvlRecord[], codecName?: CodecName): Promise<number> {
    this.sendBytes(encodeRecordFrame(records, codecName));
    return this.readAcknowledgement();
  }

  /** Responds to a `setparam` command as a tracker that has applied it. */
  confirmCommand(command: string): void {
    this.sendBytes(
      encodeResponseFrame(`${command.replace('setparam', 'New value')};`)
    );
  }

  async readBytes(byteCount: number): Promise<Buffer> {
    while (this.unreadBytes.length < byteCount) {
      if (this.socket.closed) {
        throw new Error(
          `Connection closed with ${this.unreadBytes.length} unread bytes, expected ${byteCount}`
        );
      }
      await this.waitForSocketEvent();
    }
    const bytes = this.unreadBytes.subarray(0, byteCount);
    this.unreadBytes = this.unreadBytes.subarray(byteCount);
    return bytes;
  }

  async readAcknowledgement(): Promise<number> {
    return (await this.readBytes(4)).readUInt32BE();
  }

  /** Returns the text of the Codec 12 frame that the server sends next. */
  async readCommand(): Promise<string> {
    const dataLength = (await this.readBytes(8)).readUInt32BE(4);
    const body = await this.readBytes(dataLength + 4);
    const textLength = body.readUInt32BE(3);
    return body.toString('ascii', 7, 7 + textLength);
  }

  /** Resolves with the unread bytes when the server has closed the connection. */
  async waitForClose(): Promise<Buffer> {
    while (!this.socket.closed) {
      await this.waitForSocketEvent();
    }
    return this.unreadBytes;
  }

  /** Sends FIN. Resolves with the unread bytes when the server has handled all input and closed its side. */
  endConnection(): Promise<Buffer> {
    this.socket.end();
    return this.waitForClose();
  }

  private waitForSocketEvent(): Promise<void> {
    return new Promise(resolve => {
      this.notifyReader = resolve;
    });
  }
}
