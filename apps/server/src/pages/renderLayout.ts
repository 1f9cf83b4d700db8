import { LANGUAGES, type Language } from '@gout/domain';
import escapeHtml from 'escape-html';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_NAME } from '../appName';
import type { Settings } from '../settings';
import { PAGE_TEXTS } from './pageTexts';

const STYLESHEET = readFileSync(path.join(__dirname, 'pages.css'), 'utf8');
const PAGE_NAMES = ['privacy', 'terms', 'deleteAccount'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

export const PAGE_PATHS: Record<PageName, string> = {
  privacy: '/privacy',
  terms: '/terms',
  deleteAccount: '/delete-account',
};

export function renderLayout(
  pageName: PageName,
  language: Language,
  contentHtml: string,
  settings: Settings,
): string {
  const texts = PAGE_TEXTS[language];
  const title = escapeHtml(texts[pageName].title);
  const pageLinks = PAGE_NAMES.map((name) =>
    renderLink(name, language, texts[name].title, name === pageName),
  );
  const languageLinks = LANGUAGES.map((option) =>
    renderLink(pageName, option, PAGE_TEXTS[option].languageName, option === language),
  );
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · ${APP_NAME}</title>
    <link rel="icon" href="data:,">
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>${APP_NAME}</header>
    <main>
      <h1>${title}</h1>
      ${contentHtml}
      ${renderContact(texts.contact, settings)}
    </main>
    <footer>
      <nav aria-label="${APP_NAME}">${pageLinks.join('')}</nav>
      <nav aria-label="${escapeHtml(texts.languageLabel)}">${languageLinks.join('')}</nav>
    </footer>
  </body>
</html>`;
}

function renderLink(
  pageName: PageName,
  language: Language,
  label: string,
  isCurrent: boolean,
): string {
  const href = `${PAGE_PATHS[pageName]}?language=${language}`;
  return `<a href="${href}" lang="${language}" aria-current="${isCurrent}">${escapeHtml(label)}</a>`;
}

function renderContact(
  heading: string,
  { operatorName = APP_NAME, contactEmail }: Settings,
): string {
  if (contactEmail === undefined) return '';
  const email = escapeHtml(contactEmail);
  return `<h2>${escapeHtml(heading)}</h2>
    <p>${escapeHtml(operatorName)}<br><a href="mailto:${email}">${email}</a></p>`;
}
