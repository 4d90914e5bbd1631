import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { ART_PALETTES } from '@/theme/artPalettes';

import { ShapeLayers } from './ShapeLayers';
import { VIGNETTE_SIZE, VIGNETTES } from './vignettes';

export type EmptyArtKind = keyof typeof VIGNETTES;

type EmptyArtProps = { kind: EmptyArtKind; size?: number };

/** A small round illustration for an empty list. */
export function EmptyArt({ kind, size = 112 }: EmptyArtProps) {
  const { color, shapes } = VIGNETTES[kind];
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 2 }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIGNETTE_SIZE} ${VIGNETTE_SIZE}`}>
        <ShapeLayers shapes={shapes} palette={ART_PALETTES[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
