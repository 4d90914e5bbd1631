import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { ART_PALETTES } from '@/theme/artPalettes';
import type { VisionColor } from '@domain/records/constants';

import { getSceneGeometry, getSceneKind, type SceneKind } from './sceneGeometry';
import { SCENE_HEIGHT, SCENE_LEFT } from './scenes/terrain';
import { ShapeLayers } from './ShapeLayers';
import { TrailLayers } from './TrailLayers';

const VIEW_BOX = `${SCENE_LEFT} 0 ${-2 * SCENE_LEFT} ${SCENE_HEIGHT}`;
const STROKE_SCALES = { cover: 1, banner: 0.8, hero: 0.6 };

type SceneProps = {
  /** Determines the terrain and, unless `kind` is given, its kind. */
  seed: string;
  color: VisionColor;
  kind?: SceneKind;
  /**
   * `cover` has its star on the right and is dark on the left, for text. `banner` also leaves room
   * for a button in the top right corner. `hero` is centered.
   */
  variant?: keyof typeof STROKE_SCALES;
  /** The lit share of the trail, 0–1. */
  progress?: number;
  /** Animates the trail from this share to `progress`. */
  animateFrom?: number;
  /** A `#RRGGBB` color that the bottom edge fades into. */
  fadeColor?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A night landscape behind `children`. It scales with its height and needs no measuring pass. */
export function Scene({
  seed,
  color,
  kind,
  variant = 'cover',
  progress = 0,
  animateFrom,
  fadeColor,
  style,
  children,
}: SceneProps) {
  const palette = ART_PALETTES[color];
  const { shapes, trail } = getSceneGeometry(seed, kind ?? getSceneKind(seed));
  const strokeScale = STROKE_SCALES[variant];

  return (
    <View style={[styles.frame, { backgroundColor: palette.shadow }, style]}>
      <LinearGradient
        aria-hidden
        colors={[palette.sky, palette.far, palette.haze, palette.shadow]}
        locations={[0, 0.34, 0.64, 0.92]}
        style={[styles.canvas, styles[variant]]}
      >
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
          <ShapeLayers shapes={shapes} palette={palette} strokeScale={strokeScale} />
          <TrailLayers
            trail={trail}
            palette={palette}
            strokeScale={strokeScale}
            progress={progress}
            animateFrom={animateFrom}
          />
        </Svg>
      </LinearGradient>
      {variant !== 'hero' && (
        <LinearGradient
          colors={[`${palette.shadow}E0`, `${palette.shadow}8C`, `${palette.shadow}00`]}
          locations={[0, 0.42, 0.74]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {fadeColor !== undefined && (
        <LinearGradient
          colors={[`${fadeColor}00`, fadeColor]}
          locations={[0.68, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  canvas: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  // The star is at the center of the canvas, so a width of 156% puts it at 78% of the frame.
  cover: { width: '156%' },
  banner: { width: '134%' },
  hero: { width: '100%' },
});
