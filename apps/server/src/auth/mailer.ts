import type { Language } from '@gout/domain';

export type CodePurpose = 'signIn' | 'deleteAccount';

interface CodeMail {
  email: string;
  language: Language;
  purpose: CodePurpose;
  code: string;
}

export interface Mailer {
  sendCode(mail: CodeMail): Promise<void>;
  /** Closes pooled connections. */
  close?(): void;
}
