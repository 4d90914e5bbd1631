import { find, registerCustomProtocol } from 'linkifyjs';

const LINK_SCHEMES = ['http', 'https', 'mailto', 'tel'] as const;

export type TextLink = { scheme: (typeof LINK_SCHEMES)[number]; href: string; label: string };

const HAS_OPTIONAL_SLASHES = true;
registerCustomProtocol('tel', HAS_OPTIONAL_SLASHES);

/** The distinct links in `text`. Other schemes are omitted, because they can start any app. */
export function findLinks(text: string): TextLink[] {
  const hrefs = new Set(find(text, { defaultProtocol: 'https' }).map(({ href }) => href));
  return [...hrefs].flatMap((href) => {
    const scheme = LINK_SCHEMES.find((name) => href.toLowerCase().startsWith(`${name}:`));
    if (!scheme) return [];
    const address = href.slice(scheme.length + 1);
    // Android matches schemes case-sensitively.
    return { scheme, href: `${scheme}:${address}`, label: address.replace(/^\/\//, '') };
  });
}
