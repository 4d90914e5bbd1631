import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ART_PALETTES } from '@/theme/artPalettes';
import { applyOpacity } from '@/theme/colors';
import { useIsLargeText } from '@/theme/ThemeProvider';
import type { VisionColor } from '@domain/records/constants';

import { SceneDrawing } from './SceneDrawing';
import { getSceneKind, type SceneKind } from './sceneGeometry';

const STROKE_SCALES = { cover: 1, banner: 0.8, hero: 0.6 };

const BAND_HEIGHT = 112;

/** The share of the band's height at which its fade is dark enough for text. */
const BAND_TEXT_OFFSET = 0.7;

type SceneProps = {
  /** Determines the terrain and, unless `kind` is given, its kind. */
  seed: string;
  color: VisionColor;
  kind?: SceneKind;
  /**
   * `cover` has its star on the right and is dark on the left, for text. `banner` also leaves room
   * for a button in the top right corner. `hero` is centered. With large text, a cover's art is a
   * band above its text, which then has the full width.
   */
  variant?: keyof typeof STROKE_SCALES;
  /** The lit share of the trail, 0–1. */
  progress?: number;
  /** Animates the trail from this share to `progress`. */
  animateFrom?: number;
  /** A `#RRGGBB` color that the bottom edge fades into. */
  fadeColor?: string;
  /** The height of a status bar over the scene. The art and `children` begin below it. */
  topInset?: number;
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
  topInset = 0,
  style,
  children,
}: SceneProps) {
  const palette = ART_PALETTES[color];
  const isBand = useIsLargeText() && variant === 'cover';
  const textInset = isBand ? styles.belowArt : variant === 'cover' && styles.besideArt;
  const bottomColor = isBand ? palette.shadow : fadeColor;

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: palette.shadow },
        style,
        textInset,
        topInset > 0 && { paddingTop: topInset },
      ]}
    >
      <View style={[styles.art, { top: topInset }, isBand && styles.band]}>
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
        {variant !== 'hero' && !isBand && (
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
        {topInset > 0 && (
          <LinearGradient
            colors={[
              palette.shadow,
              applyOpacity(palette.shadow, 0.4),
              applyOpacity(palette.shadow, 0),
            ]}
            locations={[0, 0.1, 0.22]}
            style={StyleSheet.absoluteFill}
          />
        )}
        {bottomColor !== undefined && (
          <LinearGradient
            colors={[applyOpacity(bottomColor, 0), bottomColor]}
            locations={isBand ? [0.4, 0.9] : [0.68, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  besideArt: { paddingRight: '32%' },
  belowArt: { paddingTop: BAND_HEIGHT * BAND_TEXT_OFFSET },
  art: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  band: { height: BAND_HEIGHT },
  canvas: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  // The star is at the center of the canvas, so a width of 156% puts it at 78% of the frame.
  cover: { width: '156%' },
  banner: { width: '134%' },
  hero: { width: '100%' },
});
