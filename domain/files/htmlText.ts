import { Parser } from 'htmlparser2';

/** Only tags that editors write, so that `<ada@example.com>` and `a < b` remain text. */
const HTML_MARKUP =
  /<(br|hr)\s*\/?>|<\/(a|b|i|u|p|em|strong|span|div|font|[ou]l|li|h[1-6]|td|html(-blob)?|body)>/i;

/** An address in angle brackets, which the parser would take for a tag. */
const BRACKETED_ADDRESS = /<(?=[^\s<>@:]*(@|:\/\/)[^\s<>]*>)/g;

const BLOCK_TAG = /^(p|div|[ou]l|li|h[1-6]|hr|tr|table|blockquote|pre)$/;
const HIDDEN_TAG = /^(style|script|title)$/;

function formatLinkSuffix(address: string, label: string): string {
  const bareAddress = address.replace(/^(https?:\/\/|mailto:|tel:)|\/$/g, '');
  if (address.startsWith('#') || label.includes(bareAddress)) return '';
  return label.trim() === '' ? address : ` (${address})`;
}

/** The plain text of `source`, in which a link keeps its address. Other text is returned as it is. */
export function convertHtmlToText(source: string): string {
  if (!HTML_MARKUP.test(source)) return source;

  // In a fragment, as calendars and diaries write it, a line feed is a line break.
  const isDocument = /<(html|body)[\s>]/i.test(source);
  let text = '';
  let hiddenDepth = 0;
  let link = { address: '', start: 0 };
  const endLine = () => {
    if (!text.endsWith('\n')) text += '\n';
  };

  const parser = new Parser({
    onopentag(name, attributes) {
      if (HIDDEN_TAG.test(name)) hiddenDepth += 1;
      if (BLOCK_TAG.test(name)) endLine();
      if (name === 'br') text += '\n';
      if (name === 'li') text += '- ';
      if (name === 'a') link = { address: attributes.href ?? '', start: text.length };
    },
    ontext(content) {
      if (hiddenDepth > 0) return;
      const run = isDocument ? content.replace(/\s+/g, ' ') : content;
      text += text.endsWith('\n') ? run.replace(/^[ \n\t]+/, '') : run;
    },
    onclosetag(name) {
      if (HIDDEN_TAG.test(name)) hiddenDepth -= 1;
      if (BLOCK_TAG.test(name)) endLine();
      if (name === 'td' || name === 'th') text += ' ';
      if (name === 'a') text += formatLinkSuffix(link.address, text.slice(link.start));
    },
  });
  parser.end(source.replace(BRACKETED_ADDRESS, '&lt;'));

  const lines = text.replaceAll('\u00a0', ' ').split('\n');
  return lines
    .map((line) => line.trimEnd())
    .join('\n')
    .trim();
}
