import Pencil from '@lucide/icons/icons/pencil';
import { router, useNavigation, useRoute } from 'expo-router';
import { usePreventRemoveContext } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import type { BannerBarProps } from '../sync/BannerBar';
import { BannerLayout } from '../sync/BannerLayout';

type CoveredEditorBannerProps = { children: ReactNode };

/**
 * For the tabs, which have no Back button. A tapped notification can push them over an editor, so
 * this leads back to the nearest screen below that has unsaved changes.
 */
export function CoveredEditorBanner({ children }: CoveredEditorBannerProps) {
  const { preventedRoutes } = usePreventRemoveContext();
  const ownKey = useRoute().key;
  const routeKeys =
    useNavigation()
      .getState()
      ?.routes.map(({ key }) => key) ?? [];
  const coveredKeys = routeKeys.slice(0, routeKeys.indexOf(ownKey));
  const editorIndex = coveredKeys.findLastIndex((key) => preventedRoutes[key]?.preventRemove);

  const banner: BannerBarProps = {
    icon: Pencil,
    message: 'You have unsaved changes.',
    action: {
      label: 'Keep editing',
      onPress: () => router.dismiss(coveredKeys.length - editorIndex),
    },
  };
  return <BannerLayout banner={editorIndex >= 0 ? banner : undefined}>{children}</BannerLayout>;
}
