import { router, type Href } from 'expo-router';

/** Opens `fallbackHref` when there is no history, as after a reload or a deep link. */
export function goBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
