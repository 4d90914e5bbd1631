import { EventEmitter, once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `options` are those of the smtp-server package. */
export async function startSmtpServer(options) {
  const inbox = new EventEmitter();
  const server = new SMTPServer({
    ...options,
    authOptional: true,
    disableReverseLookup: true,
    async onData(stream, { secure, envelope }, callback) {
      inbox.emit('message', {
        isSecure: secure,
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        source: await readText(stream),
      });
      callback();
    },
  });
  // A client that refuses the certificate causes an 'error' event.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    waitForMessage: async () => (await once(inbox, 'message'))[0],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
