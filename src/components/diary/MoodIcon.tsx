import { Circle, G, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

/** Paths in a 32-unit square. `strokes` are outlined and `fills` are solid. */
type Face = { strokes: string; fills?: string };

function drawDot(x: number, y: number): string {
  return `M${x - 1.4} ${y}a1.4 1.4 0 1 0 2.8 0a1.4 1.4 0 1 0-2.8 0z`;
}

function drawStar(x: number, y: number): string {
  return `M${x} ${y - 3.6}q.6 3 3.4 3.6q-2.8 .6-3.4 3.6q-.6-3-3.4-3.6q2.8-.6 3.4-3.6z`;
}

const EYES = drawDot(11.4, 13.2) + drawDot(20.6, 13.2);

const FACES: Record<number, Face> = {
  1: {
    strokes: 'M8.8 13.6q2.8.6 4.4-1.6M23.2 13.6q-2.8.6-4.4-1.6M11.2 23q4.8-5.4 9.6 0',
    fills: 'M23.2 15.8c1 1.5 1.6 2.4 1.6 3.2a1.6 1.6 0 0 1-3.2 0c0-.8.6-1.7 1.6-3.2z',
  },
  2: { strokes: 'M11.6 21.8q4.4-3.2 8.8 0', fills: EYES },
  3: { strokes: 'M11.6 20.6h8.8', fills: EYES },
  4: { strokes: 'M10.8 19q5.2 5.4 10.4 0', fills: EYES },
  5: {
    strokes: 'M10 18.8h12a6.02 6.02 0 0 1-12 0z',
    fills: drawStar(11.2, 12.2) + drawStar(20.8, 12.2),
  },
};

/** Lines of writing, for an entry that has no mood. */
const NO_MOOD: Face = { strokes: 'M10.5 11.5h11M10.5 16h11M10.5 20.5h6.5' };

type MoodIconProps = { mood: number | null; size?: number; isFilled?: boolean };

/** Decorative: the text beside it names the mood. */
export function MoodIcon({ mood, size = 28, isFilled = false }: MoodIconProps) {
  const { colors, getMoodColor } = useTheme();
  const color = getMoodColor(mood);
  const faceColor = isFilled ? colors.onFill : color;
  const { strokes, fills } = FACES[mood ?? 0] ?? NO_MOOD;
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <G
        stroke={color}
        strokeWidth={size > 32 ? 1.3 : 1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={16} cy={16} r={14.5} fill={color} fillOpacity={isFilled ? 1 : 0.1} />
        <Path d={strokes} fill="none" stroke={faceColor} />
      </G>
      {fills && <Path d={fills} fill={faceColor} />}
    </Svg>
  );
}
