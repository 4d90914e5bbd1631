import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ART_PALETTES } from '@/theme/artPalettes';
import { applyOpacity } from '@/theme/colors';
import type { VisionColor } from '@domain/records/constants';

import { SceneDrawing } from './SceneDrawing';
import { getSceneKind, type SceneKind } from './sceneGeometry';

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

  return (
    <View style={[styles.frame, { backgroundColor: palette.shadow }, style]}>
      <LinearGradient
        aria-hidden
        colors={[palette.sky, palette.far, palette.haze, palette.shadow]}
        locations={[0, 0.34, 0.64, 0.92]}
        style={[styles.canvas, styles[variant]]}
      >
        <SceneDrawing
          seed={seed}
          kind={kind ?? getSceneKind(seed)}
          palette={palette}
          strokeScale={STROKE_SCALES[variant]}
          progress={progress}
          animateFrom={animateFrom}
        />
      </LinearGradient>
      {variant !== 'hero' && (
        <LinearGradient
          colors={[
            applyOpacity(palette.shadow, 0.88),
            applyOpacity(palette.shadow, 0.55),
            applyOpacity(palette.shadow, 0),
          ]}
          locations={variant === 'cover' ? [0, 0.42, 0.74] : [0, 0.3, 0.62]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {fadeColor !== undefined && (
        <LinearGradient
          colors={[applyOpacity(fadeColor, 0), fadeColor]}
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
