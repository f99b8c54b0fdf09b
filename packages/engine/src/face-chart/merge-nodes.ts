import type { PathNode, SceneNode } from './scene';

const MIRROR_TRANSFORM = 'scale(-1,1)';
/** Scene paths hold only absolute `x,y` points. */
const POINT_PATTERN = /-?[\d.]+,-?[\d.]+/g;

function mirrorPath(path: string): string {
  return path.replace(POINT_PATTERN, (point) => (point.startsWith('-') ? point.slice(1) : `-${point}`));
}

/** A gradient or a transform applies to a whole path, so such a path cannot hold a second shape. */
function isPlainPath(node: SceneNode): node is PathNode & { transform: undefined } {
  return node.kind === 'path' && typeof node.fill !== 'object' && node.transform === undefined;
}

/** Mirrors `node` about the y axis. */
export function mirrorNode(node: SceneNode): SceneNode {
  if (isPlainPath(node)) return { ...node, path: mirrorPath(node.path) };
  if (node.kind === 'group' && node.clipPath !== undefined) {
    return { ...node, clipPath: mirrorPath(node.clipPath), children: node.children.map(mirrorNode) };
  }
  return { ...node, transform: `${MIRROR_TRANSFORM} ${node.transform ?? ''}`.trim() };
}

function getPaintKey({ fill, stroke, opacity }: PathNode): string {
  return JSON.stringify([fill, stroke, opacity]);
}

function mergeNodePair(first: SceneNode, second: SceneNode): SceneNode[] {
  if (isPlainPath(first) && isPlainPath(second) && getPaintKey(first) === getPaintKey(second)) {
    return [{ ...first, path: first.path + second.path }];
  }
  if (first.kind === 'group' && second.kind === 'group' && first.clipPath && second.clipPath) {
    const children = mergeNodes(first.children, second.children);
    return [{ ...first, clipPath: first.clipPath + second.clipPath, children }];
  }
  return [first, second];
}

/**
 * Combines two drawings that do not overlap, because each node is a native view on a phone. Nodes at
 * the same index become one when they are plain paths of the same paint, or both clipped groups.
 */
export function mergeNodes(firstNodes: readonly SceneNode[], secondNodes: readonly SceneNode[]): SceneNode[] {
  const pairedNodes = firstNodes.flatMap((node, index) => {
    const counterpart = secondNodes[index];
    return counterpart ? mergeNodePair(node, counterpart) : [node];
  });
  return [...pairedNodes, ...secondNodes.slice(firstNodes.length)];
}
