/** Input that violates the Teltonika protocol. The stream cannot be resynchronized, so its connection is closed. */
export class ProtocolError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'ProtocolError';
  }
}
