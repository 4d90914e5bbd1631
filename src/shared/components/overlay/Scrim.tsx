import { Text } from 'react-native';

import { createStyles } from '@/theme/createStyles';

type ScrimProps = { onPress: () => void };

/** Dims the page. Text is the one pressable primitive that never takes the keyboard focus. */
export function Scrim({ onPress }: ScrimProps) {
  const styles = useStyles();
  return (
    <Text
      aria-hidden
      accessible={false}
      suppressHighlighting
      onPress={onPress}
      style={styles.scrim}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, cursor: 'auto', backgroundColor: colors.scrim },
}));
