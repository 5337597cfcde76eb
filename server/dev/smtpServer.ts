import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../src/services/mailer';

/** Accepts mail on a free loopback port and delivers none. It does not keep the process alive. */
export async function startSmtpServer(onMail: (mail: Mail) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMail({ to: envelope.rcptTo.map(({ address }) => address).join(', '), subject, text });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');

  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
