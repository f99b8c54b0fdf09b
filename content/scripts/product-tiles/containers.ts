import type { Part } from './lathe';

interface Container {
  parts: Part[];
  /** The center and the greatest width of the printed text. */
  textY: number;
  textWidth: number;
}

export const CONTAINERS = {
  dropper: {
    parts: [
      {
        material: 'ivory',
        top: -0.41,
        bottom: -0.24,
        topRadius: 0.048,
        bottomRadius: 0.042,
        corners: [0.046, 0],
      },
      { material: 'gold', top: -0.24, bottom: -0.12, topRadius: 0.076 },
      {
        material: 'glass',
        top: -0.12,
        bottom: 0.38,
        topRadius: 0.165,
        corners: [0.1, 0.035],
        labelRange: [0.03, 0.29],
      },
    ],
    textY: 0.16,
    textWidth: 0.22,
  },
  pump: {
    parts: [
      { material: 'ivory', top: -0.41, bottom: -0.32, topRadius: 0.062, corners: [0.02, 0.005] },
      { material: 'gold', top: -0.32, bottom: -0.21, topRadius: 0.095 },
      { material: 'tinted', top: -0.21, bottom: 0.39, topRadius: 0.15, corners: [0.04, 0.03] },
    ],
    textY: 0.08,
    textWidth: 0.23,
  },
  bottle: {
    parts: [
      { material: 'espresso', top: -0.4, bottom: -0.265, topRadius: 0.085, corners: [0.015, 0.004] },
      { material: 'gold', top: -0.265, bottom: -0.24, topRadius: 0.08 },
      {
        material: 'glass',
        top: -0.24,
        bottom: 0.39,
        topRadius: 0.17,
        corners: [0.115, 0.04],
        labelRange: [-0.03, 0.27],
      },
    ],
    textY: 0.12,
    textWidth: 0.23,
  },
  tube: {
    parts: [
      {
        material: 'tinted',
        top: -0.38,
        bottom: 0.25,
        topRadius: 0.19,
        bottomRadius: 0.12,
        topFlatness: 0.02,
        corners: [0.008, 0.025],
      },
      { material: 'gold', top: 0.25, bottom: 0.38, topRadius: 0.11, corners: [0.005, 0.016] },
    ],
    textY: -0.08,
    textWidth: 0.24,
  },
  jar: {
    parts: [
      { material: 'gold', top: -0.23, bottom: -0.09, topRadius: 0.25, corners: [0.022, 0.008] },
      { material: 'tinted', top: -0.09, bottom: 0.22, topRadius: 0.26, corners: [0.03, 0.06] },
    ],
    textY: 0.06,
    textWidth: 0.32,
  },
  stick: {
    parts: [
      { material: 'ivory', top: -0.36, bottom: -0.19, topRadius: 0.095, corners: [0.06, 0], slant: 0.3 },
      { material: 'gold', top: -0.19, bottom: -0.07, topRadius: 0.11 },
      { material: 'tinted', top: -0.07, bottom: 0.36, topRadius: 0.13, corners: [0.01, 0.025] },
    ],
    textY: 0.14,
    textWidth: 0.2,
  },
} satisfies Record<string, Container>;

export type ContainerName = keyof typeof CONTAINERS;
