import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback. It refuses the recipients in `rejectedAddresses`. */
export async function startSmtpInbox() {
  const messagesByAddress = new Map();
  const rejectedAddresses = new Set();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(rejectedAddresses.has(address) ? new Error(`Mailbox unavailable: ${address}`) : null);
    },
    async onData(stream, session, callback) {
      messagesByAddress.set(session.envelope.rcptTo[0].address, await text(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    rejectedAddresses,
    getLastMessage: (email) => messagesByAddress.get(email),
    getLastCode: (email) => messagesByAddress.get(email).match(/code is (\d+)/)[1],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
