import { useWindowDimensions, type FlexStyle } from 'react-native';

/**
 * The style of a child of a wrapping row. The child shares a line only while it gets `minWidth`,
 * multiplied by the font scale.
 */
export function useColumnStyle(minWidth: number): FlexStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
}
