import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnPort } from '../src/services/network';

/** Starts a real SMTP server on loopback that keeps the messages it accepts. */
export async function startSmtpServer() {
  const messages = [];
  let isAvailable = true;

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(isAvailable ? undefined : new Error('Service unavailable')),
    async onData(stream, session, callback) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      messages.push({
        recipients: session.envelope.rcptTo.map(recipient => recipient.address),
        subject,
        text,
      });
      callback();
    },
  });
  // A server process that a test kills resets its connections.
  smtpServer.on('error', () => {});
  const port = await listenOnPort(smtpServer.server, 0, '127.0.0.1');

  return {
    url: `smtp://127.0.0.1:${port}`,
    listMessages: recipient =>
      messages.filter(message => message.recipients.includes(recipient)),
    setAvailable(value) {
      isAvailable = value;
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
