import { createSmtpMailer } from './smtpMailer';
import { createCertificate } from '../../test/support/certificate';
import { startSmtpServer } from '../../test/support/smtpServer';

let smtpServer;

afterEach(() => smtpServer.close());

function sendMessage(urlQuery = '') {
  const mailer = createSmtpMailer(smtpServer.url + urlQuery, 'hello@example.com');
  return mailer.send({ to: 'ada@example.com', subject: 'Subject', text: 'Text' });
}

test.each(['', '?requireTLS=false&ignoreTLS=true'])(
  'nothing is sent to a server without TLS (URL query %j)',
  async (urlQuery) => {
    smtpServer = await startSmtpServer({ disabledCommands: ['STARTTLS'] });
    await expect(sendMessage(urlQuery)).rejects.toMatchObject({ code: 'ETLS' });
  },
);

test('nothing is sent to a server with an untrusted certificate', async () => {
  smtpServer = await startSmtpServer(await createCertificate());
  await expect(sendMessage()).rejects.toThrow(/self.signed certificate/);
});
