import type { SkinDepth } from '../schemas/vocabulary';
import type { ChartFace } from './face-chart';
import { parsePoints } from './point-list';
import meshes from './reference-meshes.json' with { type: 'json' };

/**
 * One illustrative face per skin depth, for drawings that show no member.
 *
 * The meshes are the landmarks of averaged faces, none of them a real person: DeBruine 2016,
 * doi:10.6084/m9.figshare.4055130, CC BY 4.0. The colorings are invented.
 */
export const REFERENCE_FACES: Record<SkinDepth, ChartFace> = {
  very_fair: {
    landmarks: parsePoints(meshes.very_fair),
    coloring: { skinHex: '#DDB9A7', hairHex: '#B48E5C', eyeHex: '#5F7F96', lipHex: '#C58384' },
    faceShape: 'heart',
    eyeShape: 'round',
    hairStyle: 'long-bob',
  },
  fair: {
    landmarks: parsePoints(meshes.fair),
    coloring: { skinHex: '#D2A78F', hairHex: '#7C4229', eyeHex: '#5E6E48', lipHex: '#BA7770' },
    faceShape: 'square',
    eyeShape: 'almond',
    hairStyle: 'side-swept-waves',
  },
  light: {
    landmarks: parsePoints(meshes.light),
    coloring: { skinHex: '#C69E81', hairHex: '#282122', eyeHex: '#3D2A20', lipHex: '#B3716C' },
    faceShape: 'round',
    eyeShape: 'monolid',
    hairStyle: 'chin-bob',
  },
  medium: {
    landmarks: parsePoints(meshes.medium),
    coloring: { skinHex: '#B6896C', hairHex: '#3E2B22', eyeHex: '#573A24', lipHex: '#A2635C' },
    faceShape: 'oval',
    eyeShape: 'almond',
    hairStyle: 'sleek-bun',
  },
  tan: {
    landmarks: parsePoints(meshes.tan),
    coloring: { skinHex: '#9E7050', hairHex: '#33221C', eyeHex: '#452C1C', lipHex: '#8C544B' },
    faceShape: 'oblong',
    eyeShape: 'almond',
    hairStyle: 'shoulder-curls',
  },
  deep: {
    landmarks: parsePoints(meshes.deep),
    coloring: { skinHex: '#7B5138', hairHex: '#2A1E1B', eyeHex: '#3A2417', lipHex: '#74423C' },
    faceShape: 'diamond',
    eyeShape: 'upturned',
    hairStyle: 'box-braids',
  },
  very_deep: {
    landmarks: parsePoints(meshes.very_deep),
    coloring: { skinHex: '#57392A', hairHex: '#1F1818', eyeHex: '#301E15', lipHex: '#573230' },
    faceShape: 'oval',
    eyeShape: 'almond',
    hairStyle: 'rounded-afro',
  },
};
