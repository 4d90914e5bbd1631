import ExternalLink from '@lucide/icons/icons/external-link';
import { Linking } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { TextButton, type TextButtonProps } from '@/shared/components/TextButton';
import type { PagePath } from '@domain/accounts/privacyPolicy';

type ServerPageLinkProps = TextButtonProps & { path: PagePath };

/** Opens one of the server's own pages in the browser. */
export function ServerPageLink({ path, ...props }: ServerPageLinkProps) {
  const { serverUrl } = useServices();
  const openPage = () => Linking.openURL(`${serverUrl}${path}`);
  return <TextButton role="link" icon={ExternalLink} onPress={openPage} {...props} />;
}
