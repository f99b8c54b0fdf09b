import type { Storyboard } from '../storyboard';
import { createFeatheredBrows } from './brows';
import {
  createBaseThatLooksLikeSkin,
  createBlushThatLifts,
  createSculptWithShadowAndLight,
} from './complexion';
import {
  createCalmNightForBreakouts,
  createEveningCleanse,
  createHydrationInLayers,
  createSunscreenToEveryEdge,
} from './daily-care';
import { createFloatingGraphicLiner, createWingInFiveStrokes } from './eyeliner';
import { createBronzeSmokyEye, createJewelHaloEye, createThreeShadeDaytimeEye } from './eyeshadow';
import { createLipThatLastsDinner } from './lips';
import {
  createBrowAndTempleRelease,
  createGuaShaBasics,
  createJawRelease,
  createMorningDePuff,
  createRestedEyes,
  createSlowFascialRelease,
} from './massages';
import {
  createExfoliateWithoutTheSting,
  createFirstRetinolNight,
  createMaskByZone,
  createMorningForEvenTone,
} from './treatments';

const STORYBOARD_FACTORIES = new Map([
  ['feathered-brows', createFeatheredBrows],
  ['base-that-looks-like-skin', createBaseThatLooksLikeSkin],
  ['blush-that-lifts', createBlushThatLifts],
  ['sculpt-with-shadow-and-light', createSculptWithShadowAndLight],
  ['evening-cleanse', createEveningCleanse],
  ['sunscreen-to-every-edge', createSunscreenToEveryEdge],
  ['hydration-in-layers', createHydrationInLayers],
  ['calm-night-for-breakouts', createCalmNightForBreakouts],
  ['wing-in-five-strokes', createWingInFiveStrokes],
  ['floating-graphic-liner', createFloatingGraphicLiner],
  ['three-shade-daytime-eye', createThreeShadeDaytimeEye],
  ['bronze-smoky-eye', createBronzeSmokyEye],
  ['jewel-halo-eye', createJewelHaloEye],
  ['lip-that-lasts-dinner', createLipThatLastsDinner],
  ['morning-de-puff', createMorningDePuff],
  ['rested-eyes', createRestedEyes],
  ['jaw-release', createJawRelease],
  ['brow-and-temple-release', createBrowAndTempleRelease],
  ['slow-fascial-release', createSlowFascialRelease],
  ['gua-sha-basics', createGuaShaBasics],
  ['exfoliate-without-the-sting', createExfoliateWithoutTheSting],
  ['first-retinol-night', createFirstRetinolNight],
  ['morning-for-even-tone', createMorningForEvenTone],
  ['mask-by-zone', createMaskByZone],
]);

export function createStoryboard(lessonId: string): Storyboard {
  const factory = STORYBOARD_FACTORIES.get(lessonId);
  if (factory === undefined) throw new RangeError(`No storyboard is defined for lessonId "${lessonId}"`);
  return factory();
}
