import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { ART_PALETTES, NIGHT_SKY_PALETTE } from '@/theme/artPalettes';
import { applyOpacity } from '@/theme/colors';
import { createRandom } from '@domain/random';
import type { VisionColor } from '@domain/records/constants';

import { SCENE_VIEW_BOX } from '../SceneDrawing';
import { buildSummit, SUMMIT_STAR_Y } from '../scenes/summit';
import { SCENE_HEIGHT } from '../scenes/terrain';
import { ShapeLayers } from '../ShapeLayers';
import { buildTrail } from '../trail';
import { TrailLayers } from '../TrailLayers';

/** The height at which a star rests on the peak, as a share of the drawing's. */
export const SUMMIT_STAR_SHARE = 1 - SUMMIT_STAR_Y / SCENE_HEIGHT;

type SummitProps = { seed: string; color: VisionColor; height: number; isAnimated: boolean };

/** A mountain with a lit trail and no sky of its own, at the bottom of a `NightSky`. */
export function Summit({ seed, color, height, isAnimated }: SummitProps) {
  const random = createRandom(seed);
  const { shapes, trailEndY } = buildSummit(random);
  const trail = buildTrail(random, trailEndY);
  const { shadow } = NIGHT_SKY_PALETTE;

  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg width="100%" height="100%" viewBox={SCENE_VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <ShapeLayers shapes={shapes} palette={NIGHT_SKY_PALETTE} />
        <TrailLayers
          trail={trail}
          palette={ART_PALETTES[color]}
          strokeScale={0.7}
          progress={1}
          animateFrom={isAnimated ? 0 : undefined}
        />
      </Svg>
      <LinearGradient
        colors={[applyOpacity(shadow, 0), shadow]}
        locations={[0.74, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
