import ExternalLink from '@lucide/icons/icons/external-link';
import Mail from '@lucide/icons/icons/mail';
import Phone from '@lucide/icons/icons/phone';

import { useTheme } from '@/theme/ThemeProvider';
import { findLinks } from '@domain/text/links';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { useOpenLink } from '../useOpenLink';

const SCHEME_ACTIONS = {
  http: { verb: 'Open', icon: ExternalLink },
  https: { verb: 'Open', icon: ExternalLink },
  mailto: { verb: 'Write to', icon: Mail },
  tel: { verb: 'Call', icon: Phone },
};

type NoteLinksProps = { text: string | null };

/** One button for each web, mail or phone link in `text`. Place it under the note. */
export function NoteLinks({ text }: NoteLinksProps) {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const links = findLinks(text ?? '');
  if (links.length === 0) return null;

  return (
    <ChipRow role="group" aria-label="Links" layout="wrap">
      {links.map(({ scheme, href, label }) => (
        <Chip
          key={href}
          label={label}
          aria-label={`${SCHEME_ACTIONS[scheme].verb} ${label}`}
          icon={SCHEME_ACTIONS[scheme].icon}
          color={colors.accent}
          onPress={() => openLink(href)}
        />
      ))}
    </ChipRow>
  );
}
