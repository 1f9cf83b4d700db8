import type { Language } from '@gout/domain';
import escapeHtml from 'escape-html';
import type { PageTexts } from './locales/en';
import { PAGE_TEXTS } from './pageTexts';
import { PAGE_PATHS } from './renderLayout';

export const CONFIRM_DELETION_PATH = `${PAGE_PATHS.deleteAccount}/confirm`;

export type FormError = keyof PageTexts['deleteAccount']['errors'];

export function renderSections(language: Language, pageName: 'privacy' | 'terms'): string {
  return Object.values(PAGE_TEXTS[language][pageName].sections)
    .map(({ heading, body }) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(body)}</p>`)
    .join('');
}

export function renderEmailForm(language: Language, email = '', error?: FormError): string {
  const texts = PAGE_TEXTS[language].deleteAccount;
  return `<p>${escapeHtml(texts.introduction)}</p>
    <p class="notice">${escapeHtml(texts.subscriptionNotice)}</p>
    <form method="post" action="${PAGE_PATHS.deleteAccount}?language=${language}">
      <label for="email">${escapeHtml(texts.emailLabel)}</label>
      <input id="email" name="email" type="email" autocomplete="email" required
        value="${escapeHtml(email)}" aria-describedby="error">
      ${renderError(language, error)}
      <button>${escapeHtml(texts.sendCode)}</button>
    </form>
    <p>${escapeHtml(texts.appleNotice)}</p>`;
}

export function renderCodeForm(language: Language, email: string, error?: FormError): string {
  const texts = PAGE_TEXTS[language].deleteAccount;
  return `<p>${escapeHtml(texts.codeSent)}<br><strong>${escapeHtml(email)}</strong></p>
    <form method="post" action="${CONFIRM_DELETION_PATH}?language=${language}">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label for="code">${escapeHtml(texts.codeLabel)}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required
        aria-describedby="error">
      ${renderError(language, error)}
      <button class="destructive">${escapeHtml(texts.confirm)}</button>
    </form>
    <a class="action" href="${PAGE_PATHS.deleteAccount}?language=${language}">${escapeHtml(texts.restart)}</a>`;
}

export function renderDeletionResult(language: Language, hasDeletedAccount: boolean): string {
  const texts = PAGE_TEXTS[language].deleteAccount;
  const [result, notice] = hasDeletedAccount
    ? [texts.deleted, texts.subscriptionNotice]
    : [texts.noAccount, texts.appleNotice];
  return `<p role="status">${escapeHtml(result)}</p><p class="notice">${escapeHtml(notice)}</p>`;
}

function renderError(language: Language, error: FormError | undefined): string {
  const message = error ? PAGE_TEXTS[language].deleteAccount.errors[error] : '';
  return `<p id="error" role="alert">${escapeHtml(message)}</p>`;
}
