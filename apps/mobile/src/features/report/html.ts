import escapeHtml from 'escape-html';

/** Markup in which every interpolated string has been escaped. */
export interface Html {
  readonly markup: string;
}

/** `false` renders nothing. */
export type HtmlContent = Html | string | number | false | HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content === false) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'object' ? content.markup : escapeHtml(String(content));
}

/** A template tag that escapes each value, except the result of another `html` template. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderContent)) };
}
