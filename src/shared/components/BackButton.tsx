import ChevronLeft from '@lucide/icons/icons/chevron-left';
import type { Href } from 'expo-router';

import { goBack } from '../navigation';
import { IconButton } from './IconButton';

type BackButtonProps = { fallbackHref?: Href };

export function BackButton({ fallbackHref }: BackButtonProps) {
  return <IconButton icon={ChevronLeft} label="Back" onPress={() => goBack(fallbackHref)} />;
}
