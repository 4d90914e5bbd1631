import { setStringAsync } from 'expo-clipboard';

import { useToast } from './components/toast/ToastProvider';

/** Returns a function that writes to the clipboard, and shows the outcome in a toast. */
export function useCopyText() {
  const { showToast } = useToast();
  return async (text: string): Promise<void> => {
    const isCopied = await setStringAsync(text);
    showToast({ message: isCopied ? 'Text copied' : 'That couldn’t be copied' });
  };
}
