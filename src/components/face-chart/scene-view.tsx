import type { Scene } from '@tonelle/engine/face-chart/scene';
import {
  createSvgDocument,
  type SvgDocument,
  type SvgElement,
} from '@tonelle/engine/face-chart/svg-document';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

interface SceneViewProps {
  scene: Scene;
  /** `contain` rests the whole scene on the bottom edge; `cover` fills the parent and crops evenly. */
  fit?: 'contain' | 'cover';
}

/** A recycled list cell and the next step of a look change only the makeup's paths. */
const MemoizedPath = memo(Path);

function renderGradient(gradient: SvgDocument['gradients'][number]): ReactElement {
  const stops = gradient.stops.map(({ offset, hex, opacity }) => (
    <Stop key={offset} offset={offset} stopColor={hex} stopOpacity={opacity} />
  ));
  if (gradient.kind === 'radial') {
    return (
      <RadialGradient key={gradient.id} id={gradient.id}>
        {stops}
      </RadialGradient>
    );
  }
  const [x1, y1] = gradient.start;
  const [x2, y2] = gradient.end;
  return (
    <LinearGradient
      key={gradient.id}
      id={gradient.id}
      gradientUnits="userSpaceOnUse"
      x1={x1}
      y1={y1}
      x2={x2}
      y2={y2}
    >
      {stops}
    </LinearGradient>
  );
}

/** On iOS a view keeps a transform or dash pattern after that prop is removed, so such a change remounts it. */
function getElementKey({ attributes }: SvgElement, index: number): string {
  const hasTransform = attributes.transform !== undefined;
  const hasDashes = 'strokeDasharray' in attributes && attributes.strokeDasharray !== undefined;
  return [index, hasTransform, hasDashes].join();
}

function renderElement(element: SvgElement, index: number): ReactElement {
  const key = getElementKey(element, index);
  if (element.tag === 'path') return <MemoizedPath key={key} {...element.attributes} />;
  // iOS and Android read clipRule from the clipped element, whereas SVG reads it from the clip path.
  return (
    <G key={key} {...element.attributes} clipRule="evenodd">
      {element.children.map(renderElement)}
    </G>
  );
}

/** Draws a scene at the size of its parent. */
export const SceneView = memo(function SceneView({ scene, fit = 'contain' }: SceneViewProps): ReactElement {
  const idPrefix = `scene${useId().replace(/\W/g, '')}`;
  const { viewBox, gradients, clipPaths, elements } = createSvgDocument(scene, idPrefix);
  return (
    <View style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox}
        preserveAspectRatio={fit === 'contain' ? 'xMidYMax meet' : 'xMidYMid slice'}
      >
        <Defs>
          {gradients.map(renderGradient)}
          {clipPaths.map(({ id, path }) => (
            <ClipPath key={id} id={id}>
              <Path d={path} clipRule="evenodd" />
            </ClipPath>
          ))}
        </Defs>
        {elements.map(renderElement)}
      </Svg>
    </View>
  );
});

// Without pointerEvents, each touch is tested against every path.
const styles = StyleSheet.create({ frame: { width: '100%', height: '100%', pointerEvents: 'none' } });
