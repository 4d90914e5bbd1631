import { LinkifyIt } from 'linkify-it';

const LINK_SCHEMES = ['http', 'https', 'mailto', 'tel'] as const;

const PHONE_NUMBER = /^\+?\d[\d().-]*\d/;

export type TextLink = { scheme: (typeof LINK_SCHEMES)[number]; href: string; label: string };

const linkify = new LinkifyIt({ fuzzyLink: true }).add('tel:', {
  validate: (text, index) => PHONE_NUMBER.exec(text.slice(index))?.[0].length ?? 0,
});

/** The distinct links in `text`. Other schemes are omitted, because they can start any app. */
export function findLinks(text: string): TextLink[] {
  const urls = linkify
    .match(text)
    ?.map(({ schema, raw, url }) => (schema ? url : `https://${raw}`));
  return [...new Set(urls)].flatMap((url) => {
    const scheme = LINK_SCHEMES.find((name) => url.toLowerCase().startsWith(`${name}:`));
    if (!scheme) return [];
    const address = url.slice(scheme.length + 1);
    // Android matches schemes case-sensitively.
    return { scheme, href: `${scheme}:${address}`, label: address.replace(/^\/\//, '') };
  });
}
