import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** The mail server refuses recipients in this domain. */
export const REJECTED_DOMAIN = 'rejected.example';

/** A real SMTP server on a loopback port. */
export class Mailbox {
  smtpUrl = '';
  private readonly lastMessageByRecipient = new Map<string, string>();

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith(REJECTED_DOMAIN) ? new Error(`No mailbox ${address}`) : undefined),
    onData: async (stream, session, callback) => {
      const message = await readText(stream);
      for (const { address } of session.envelope.rcptTo) {
        this.lastMessageByRecipient.set(address, message);
      }
      callback();
    },
  });

  async startSmtpServer(): Promise<void> {
    const listener = this.smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    this.smtpUrl = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}?pool=true`;
  }

  stopSmtpServer(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(() => resolve()));
  }

  /** Returns the body of the last message to `email`, decoded from quoted-printable. */
  getLastText(email: string): string {
    const message = this.lastMessageByRecipient.get(email);
    if (message === undefined) throw new Error(`no message was sent to ${email}`);
    const body = message.slice(message.indexOf('\r\n\r\n'));
    return decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('=', '%'));
  }

  getLastCode(email: string): string {
    const code = this.getLastText(email).match(/\d{8}/)?.[0];
    if (code === undefined) throw new Error(`the last message to ${email} contains no code`);
    return code;
  }
}
