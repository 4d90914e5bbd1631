import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from '@/theme/BarScope';
import { createStyles } from '@/theme/createStyles';
import { TONES, type Tone } from '@/theme/theme';
import { MAX_FONT_SCALES, type TextVariant } from '@/theme/typography';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  /** Overrides `tone`, for vision colors. */
  color?: string;
  align?: 'center' | 'right';
  /** Marks the text as a heading of this level. */
  headingLevel?: 1 | 2 | 3;
};

export function Text({
  variant = 'body',
  tone = 'text',
  color,
  align,
  headingLevel,
  style,
  ...props
}: TextProps) {
  const styles = useStyles();
  const toneStyles = useToneStyles();
  const maxFontScale = use(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles[variant],
        props.numberOfLines !== undefined && styles.clamped,
        align && styles[align],
        color ? { color } : toneStyles[tone],
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  // Without it, a browser keeps clamped text as wide as its longest word, outside its row.
  clamped: { minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));

const useToneStyles = createStyles(({ colors }) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
);
