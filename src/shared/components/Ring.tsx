import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { Text } from './Text';

const MAX_TEXT_SIZE_RATIO = 0.28;

function getFontSize(text: string, ringSize: number): number {
  return Math.round(ringSize * Math.min(MAX_TEXT_SIZE_RATIO, 1 / text.length));
}

type RingProps = {
  /** 0–1. Null draws the track only. */
  progress: number | null;
  size?: number;
  strokeWidth?: number;
  color?: string;
  /** Centered text that is sized to fit, such as "92%". */
  text?: string;
  /** The accessible name. Omit it where the surrounding control already states the value. */
  label?: string;
  children?: ReactNode;
};

export function Ring({
  progress,
  size = 44,
  strokeWidth = 3,
  color,
  text,
  label,
  children,
}: RingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible={label ? true : undefined}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={colors.track} />
        {progress !== null && progress > 0 && (
          <Circle
            {...circle}
            stroke={color ?? colors.accent}
            strokeLinecap="round"
            strokeDasharray={`${circumference * progress} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {text !== undefined && (
        <Text
          variant="numeral"
          allowFontScaling={false}
          style={{ fontSize: getFontSize(text, size), lineHeight: center }}
        >
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute' },
});
