import type { Language } from '@gout/domain';
import type { CodePurpose } from './mailer';

type MailTexts = Record<CodePurpose, { subject: string; instruction: string }> & { notice: string };

export const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    signIn: { subject: 'Your sign-in code', instruction: 'Enter this code in the app to sign in:' },
    deleteAccount: {
      subject: 'Confirm deleting your account',
      instruction: 'Enter this code on the web page to delete your account permanently:',
    },
    notice:
      'The code works for 10 minutes. Don’t share it. If you didn’t ask for it, ignore this email.',
  },
  fr: {
    signIn: {
      subject: 'Votre code de connexion',
      instruction: 'Saisissez ce code dans l’application pour vous connecter :',
    },
    deleteAccount: {
      subject: 'Confirmez la suppression de votre compte',
      instruction: 'Saisissez ce code sur la page web pour supprimer définitivement votre compte :',
    },
    notice:
      'Ce code est valable 10 minutes. Ne le communiquez à personne. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  },
  es: {
    signIn: {
      subject: 'Tu código de acceso',
      instruction: 'Escribe este código en la app para iniciar sesión:',
    },
    deleteAccount: {
      subject: 'Confirma la eliminación de tu cuenta',
      instruction: 'Escribe este código en la página web para eliminar tu cuenta para siempre:',
    },
    notice:
      'El código es válido durante 10 minutos. No lo compartas. Si no lo pediste, ignora este correo.',
  },
  de: {
    signIn: {
      subject: 'Ihr Anmeldecode',
      instruction: 'Geben Sie diesen Code in der App ein, um sich anzumelden:',
    },
    deleteAccount: {
      subject: 'Löschung Ihres Kontos bestätigen',
      instruction: 'Geben Sie diesen Code auf der Webseite ein, um Ihr Konto endgültig zu löschen:',
    },
    notice:
      'Der Code gilt 10 Minuten. Geben Sie ihn nicht weiter. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.',
  },
  'zh-Hans': {
    signIn: { subject: '您的登录验证码', instruction: '请在应用中输入以下验证码登录：' },
    deleteAccount: {
      subject: '确认删除您的账户',
      instruction: '请在网页中输入以下验证码，永久删除您的账户：',
    },
    notice: '验证码 10 分钟内有效，请勿告诉他人。如非本人操作，请忽略此邮件。',
  },
  'zh-Hant': {
    signIn: { subject: '您的登入驗證碼', instruction: '請在 App 中輸入以下驗證碼登入：' },
    deleteAccount: {
      subject: '確認刪除您的帳號',
      instruction: '請在網頁中輸入以下驗證碼，永久刪除您的帳號：',
    },
    notice: '驗證碼 10 分鐘內有效，請勿告訴他人。如非本人操作，請忽略這封郵件。',
  },
};
