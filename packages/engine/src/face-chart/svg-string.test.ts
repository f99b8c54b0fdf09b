import { describe, expect, it } from 'vitest';
import { clipNodes, createRadialGradient, fillPath, strokePath, type SceneNode } from './scene';
import { renderSceneToSvg } from './svg-string';

const SQUARE_PATH = 'M0,0H9V9H0Z';

function renderNodes(...nodes: SceneNode[]): string {
  return renderSceneToSvg({ viewBox: { x: 0, y: 0, width: 9, height: 9 }, nodes }, { idPrefix: 'a' });
}

function createGradientNode(): SceneNode {
  return fillPath(SQUARE_PATH, createRadialGradient([0, '#FF0000'], [1, '#0000FF']));
}

describe('renderSceneToSvg', () => {
  it('spells presentation attributes in kebab case', () => {
    expect(renderNodes(strokePath(SQUARE_PATH, '#000000', 2))).toContain('stroke-width="2"');
  });

  it('defines equal gradients once', () => {
    expect(renderNodes(createGradientNode(), createGradientNode()).match(/<radialGradient/g)).toHaveLength(1);
  });

  it('defines equal clip paths once', () => {
    const group = clipNodes(SQUARE_PATH, [createGradientNode()]);

    expect(renderNodes(group, group).match(/<clipPath/g)).toHaveLength(1);
  });

  it('omits a group that paints nothing', () => {
    expect(renderNodes(clipNodes(SQUARE_PATH, [fillPath(SQUARE_PATH, '#000000', 0)]))).not.toContain('<path');
  });

  it('starts every id with idPrefix', () => {
    const svg = renderNodes(clipNodes(SQUARE_PATH, [createGradientNode()]));

    expect(svg.match(/ id="[^"]*"/g)).toEqual([' id="a-g0"', ' id="a-c0"']);
  });

  it('escapes markup in an attribute value', () => {
    expect(renderNodes(fillPath(SQUARE_PATH, '"<b>'))).toContain('fill="&#34;&#60;b>"');
  });
});
