import { expect, it } from 'vitest';
import { foldText } from './fold-text';

it.each([
  ['  Crème   RICHE ', 'creme riche'],
  ['L’Eau-de-Rose', 'leau de rose'],
  ['Łódź Straße', 'lodz strasse'],
  ['ＳＰＦ５０＋', 'spf50'],
  ['The “glass skin” look', 'the glass skin look'],
  ['Differin™ gel', 'differin gel'],
  ['УХОД', 'уход'],
])('folds %j to %j', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});
