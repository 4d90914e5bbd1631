import { Linking } from 'react-native';

import { useToast } from './components/toast/ToastProvider';

/** Returns a function that opens a URL in another app, and shows a toast if none accepts it. */
export function useOpenLink() {
  const { showToast } = useToast();
  return (href: string): void => {
    Linking.openURL(href).catch(() => showToast({ message: 'No app here can open that link' }));
  };
}
