import escapeHtml from 'escape-html';

export type Html = { markup: string };

type HtmlValue = string | Html | Html[] | undefined;

function toMarkup(value: HtmlValue = ''): string {
  if (typeof value === 'string') return escapeHtml(value);
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(template: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: template }, ...values.map(toMarkup)) };
}
