import InterRegular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import InterMedium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import InterSemiBold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import LoraItalic from '@fontsource/lora/files/lora-latin-400-italic.woff2';
import LoraMedium from '@fontsource/lora/files/lora-latin-500-normal.woff2';
import { FontDisplay, useFonts } from 'expo-font';

const SANS_FALLBACK = 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif';
const SERIF_FALLBACK = 'Georgia, "Times New Roman", serif';

export const fontFamilies = {
  sans: `InterRegular, ${SANS_FALLBACK}`,
  sansMedium: `InterMedium, ${SANS_FALLBACK}`,
  sansSemiBold: `InterSemiBold, ${SANS_FALLBACK}`,
  serif: `LoraMedium, ${SERIF_FALLBACK}`,
  serifItalic: `LoraItalic, ${SERIF_FALLBACK}`,
};

/** Always returns true: the browser renders the fallback stack until each face has loaded. */
export function useBrandFonts(): boolean {
  useFonts({
    InterRegular: { uri: InterRegular, display: FontDisplay.SWAP },
    InterMedium: { uri: InterMedium, display: FontDisplay.SWAP },
    InterSemiBold: { uri: InterSemiBold, display: FontDisplay.SWAP },
    LoraMedium: { uri: LoraMedium, display: FontDisplay.SWAP },
    LoraItalic: { uri: LoraItalic, display: FontDisplay.SWAP },
  });
  return true;
}
