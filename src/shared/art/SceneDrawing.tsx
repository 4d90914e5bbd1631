import { Svg } from 'react-native-svg';

import { getSceneGeometry, type SceneKind } from './sceneGeometry';
import { SCENE_HEIGHT, SCENE_LEFT } from './scenes/terrain';
import { ShapeLayers } from './ShapeLayers';
import { TrailLayers, type TrailLayersProps } from './TrailLayers';

export const SCENE_VIEW_BOX = `${SCENE_LEFT} 0 ${-2 * SCENE_LEFT} ${SCENE_HEIGHT}`;

type SceneDrawingProps = Omit<TrailLayersProps, 'trail'> & { seed: string; kind: SceneKind };

/** Fills its parent, with the star at the horizontal center. */
export function SceneDrawing({ seed, kind, ...trailProps }: SceneDrawingProps) {
  const { shapes, trail } = getSceneGeometry(seed, kind);
  return (
    <Svg width="100%" height="100%" viewBox={SCENE_VIEW_BOX} preserveAspectRatio="xMidYMid slice">
      <ShapeLayers
        shapes={shapes}
        palette={trailProps.palette}
        strokeScale={trailProps.strokeScale}
      />
      <TrailLayers trail={trail} {...trailProps} />
    </Svg>
  );
}
