import type { MailMessage } from '../../server/mail/Mailer';

/** The code in the latest message that `server` sent to `email`. */
export function readMailedCode(server: { mail: MailMessage[] }, email: string): string {
  const code = server.mail.findLast(({ to }) => to === email)?.text.match(/^\d{8}$/m)?.[0];
  if (!code) throw new Error(`No code in the latest message to ${email}`);
  return code;
}

export function getWrongCode(code: string): string {
  return code === '00000000' ? '11111111' : '00000000';
}
