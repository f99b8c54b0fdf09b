import { describe, expect, it } from 'vitest';
import { createEllipse } from './curves';
import { mergeNodes, mirrorNode } from './merge-nodes';
import { clipNodes, fillPath, fillSoftEllipse } from './scene';

const LEFT_PATH = 'M-1,0L-2,3Z';
const RIGHT_PATH = 'M1,0L2,3Z';
const SOFT_ELLIPSE = fillSoftEllipse(createEllipse([5, 5], 4, 2, 30), '#000000', 1);

describe('mirrorNode', () => {
  it('negates only the x coordinates of a plain path', () => {
    expect(mirrorNode(fillPath('M1.5,-2C-3,4,5,-6,7,8Q9,1 -2,3Z', '#000000'))).toMatchObject({
      path: 'M-1.5,-2C3,4,-5,-6,-7,8Q-9,1 2,3Z',
    });
  });

  it('mirrors a rotated gradient by its transform', () => {
    expect(mirrorNode(SOFT_ELLIPSE).transform).toBe('scale(-1,1) rotate(30,5,5)');
  });
});

describe('mergeNodes', () => {
  it('joins two paths of the same paint', () => {
    expect(mergeNodes([fillPath(LEFT_PATH, '#000000')], [fillPath(RIGHT_PATH, '#000000')])).toMatchObject([
      { path: 'M-1,0L-2,3ZM1,0L2,3Z' },
    ]);
  });

  it.each([
    ['color', fillPath(RIGHT_PATH, '#FFFFFF')],
    ['opacity', fillPath(RIGHT_PATH, '#000000', 0.5)],
  ])('keeps two paths that differ in %s', (_name, secondNode) => {
    expect(mergeNodes([fillPath(LEFT_PATH, '#000000')], [secondNode])).toHaveLength(2);
  });

  it('keeps two paths of the same gradient', () => {
    expect(mergeNodes([SOFT_ELLIPSE], [SOFT_ELLIPSE])).toHaveLength(2);
  });

  it('joins the clip paths of two groups', () => {
    expect(mergeNodes([clipNodes(LEFT_PATH, [])], [clipNodes(RIGHT_PATH, [])])).toMatchObject([
      { clipPath: 'M-1,0L-2,3ZM1,0L2,3Z' },
    ]);
  });

  it('keeps the nodes that have no counterpart', () => {
    expect(mergeNodes([], [SOFT_ELLIPSE])).toEqual([SOFT_ELLIPSE]);
  });
});
