import { LIGHT_PALETTE } from '@tonelle/engine/design/palette';
import type { Scene } from '@tonelle/engine/face-chart/scene';
import { renderSceneToSvg } from '@tonelle/engine/face-chart/svg-string';
import { useMemo, type ReactNode } from 'react';
import classes from './components.module.css';

interface SceneImageProps {
  scene: Scene;
  alt: string;
  backdropHex?: string;
}

/** A face chart that fills its parent. */
export function SceneImage({ scene, alt, backdropHex = LIGHT_PALETTE.input }: SceneImageProps): ReactNode {
  const url = useMemo(() => `data:image/svg+xml,${encodeURIComponent(renderSceneToSvg(scene))}`, [scene]);
  return <img className={classes.cover} src={url} alt={alt} style={{ background: backdropHex }} />;
}
