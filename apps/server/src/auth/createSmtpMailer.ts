import { createTransport } from 'nodemailer';
import { APP_NAME } from '../appName';
import type { MailSettings } from '../settings';
import { UPSTREAM_TIMEOUT_MS } from '../time';
import type { Mailer } from './mailer';
import { MAIL_TEXTS } from './mailTexts';

export function createSmtpMailer({ smtpUrl, senderAddress }: MailSettings): Mailer {
  const from = { name: APP_NAME, address: senderAddress ?? getDefaultSender(smtpUrl) };
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: UPSTREAM_TIMEOUT_MS,
    greetingTimeout: UPSTREAM_TIMEOUT_MS,
    socketTimeout: UPSTREAM_TIMEOUT_MS,
  });

  return {
    async sendCode({ email, language, purpose, code }) {
      const texts = MAIL_TEXTS[language];
      await transport.sendMail({
        from,
        to: email,
        subject: texts[purpose].subject,
        text: [texts[purpose].instruction, code, texts.notice, APP_NAME].join('\n\n'),
        textEncoding: 'quoted-printable',
        headers: { 'Content-Language': language },
      });
    },
    close: () => transport.close(),
  };
}

function getDefaultSender(smtpUrl: string): string {
  const username = decodeURIComponent(new URL(smtpUrl).username);
  return username.includes('@') ? username : 'no-reply@localhost';
}
