import type { Gradient, PathNode, Scene, SceneNode } from './scene';

interface PathAttributes {
  d: string;
  fill: string;
  fillOpacity: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
  transform?: string;
}

export type SvgElement =
  | { tag: 'path'; attributes: PathAttributes }
  | { tag: 'g'; attributes: { clipPath?: string; transform?: string }; children: SvgElement[] };

/** A scene with its gradients and clip paths moved into definitions that the elements refer to by id. */
export interface SvgDocument {
  viewBox: string;
  gradients: (Gradient & { id: string })[];
  clipPaths: { id: string; path: string }[];
  elements: SvgElement[];
}

function isVisible(node: SceneNode): boolean {
  return node.kind === 'path' ? node.opacity > 0 : node.children.some(isVisible);
}

/** Ids are global to a web page, so each drawing on one page needs its own `idPrefix`. */
export function createSvgDocument(scene: Scene, idPrefix: string): SvgDocument {
  const gradientsByKey = new Map<string, Gradient & { id: string }>();
  const clipIdsByPath = new Map<string, string>();

  function defineGradient(gradient: Gradient): string {
    const key = JSON.stringify(gradient);
    const definition = gradientsByKey.get(key) ?? { ...gradient, id: `${idPrefix}-g${gradientsByKey.size}` };
    gradientsByKey.set(key, definition);
    return `url(#${definition.id})`;
  }

  function defineClipPath(path: string): string {
    const id = clipIdsByPath.get(path) ?? `${idPrefix}-c${clipIdsByPath.size}`;
    clipIdsByPath.set(path, id);
    return `url(#${id})`;
  }

  function getPathAttributes({ path, fill = 'none', stroke, opacity, transform }: PathNode): PathAttributes {
    return {
      d: path,
      fill: typeof fill === 'string' ? fill : defineGradient(fill),
      fillOpacity: opacity,
      transform,
      ...(stroke && {
        stroke: stroke.hex,
        strokeWidth: stroke.width,
        strokeOpacity: opacity,
        strokeDasharray: stroke.dashArray,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      }),
    };
  }

  function createElement(node: SceneNode): SvgElement {
    if (node.kind === 'path') return { tag: 'path', attributes: getPathAttributes(node) };
    const clipPath = node.clipPath === undefined ? undefined : defineClipPath(node.clipPath);
    return {
      tag: 'g',
      attributes: { clipPath, transform: node.transform },
      children: node.children.filter(isVisible).map(createElement),
    };
  }

  const elements = scene.nodes.filter(isVisible).map(createElement);
  const { x, y, width, height } = scene.viewBox;
  return {
    viewBox: `${x} ${y} ${width} ${height}`,
    gradients: [...gradientsByKey.values()],
    clipPaths: [...clipIdsByPath].map(([path, id]) => ({ id, path })),
    elements,
  };
}
