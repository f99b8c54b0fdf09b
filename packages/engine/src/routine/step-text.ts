import type { ConcernType, Period, SkincareCategory, SkinType } from '../schemas/vocabulary';
import type { SkinNeed } from './skin-needs';

export const STEP_TITLES: Record<SkincareCategory, string> = {
  makeup_remover: 'Remove makeup',
  cleanser: 'Cleanse',
  mask: 'Mask',
  exfoliant: 'Exfoliate',
  toner: 'Tone',
  serum: 'Serum',
  eye_care: 'Eye care',
  treatment: 'Treat',
  moisturizer: 'Moisturize',
  face_oil: 'Seal',
  lip_care: 'Lip care',
  sunscreen: 'Protect',
};

const SERUM_TITLES: Record<ConcernType, string> = {
  breakouts: 'Clarify',
  redness: 'Calm',
  dryness: 'Hydrate',
  shine: 'Balance',
  visible_pores: 'Refine',
  uneven_texture: 'Smooth',
  uneven_tone: 'Brighten',
  dark_circles: 'Brighten',
  fine_lines: 'Plump',
};

const PURPOSES: Record<SkincareCategory, string> = {
  makeup_remover: 'Melts makeup and sunscreen, so your cleanser can reach the skin.',
  cleanser: 'Washes away the day, so what follows can sink in.',
  mask: 'A little extra care, on top of the basics.',
  exfoliant: 'Loosens dull surface cells. Twice a week is plenty.',
  toner: 'A first light layer that readies skin for the rest.',
  serum: 'A concentrated layer that goes on before your cream.',
  eye_care: 'Looks after the thin skin around your eyes. Tap, don’t rub.',
  treatment: 'Targeted care. A small amount is enough.',
  moisturizer: 'Holds water in while you sleep.',
  face_oil: 'A few drops on top keep moisture from escaping.',
  lip_care: 'Keeps lips soft and comfortable.',
  sunscreen: 'The step that does the most for your skin, on cloudy days too.',
};

const MORNING_PURPOSES: Partial<Record<SkincareCategory, string>> = {
  cleanser: 'Lifts the night’s oil for a fresh start.',
  moisturizer: 'Keeps skin comfortable through the day.',
};

export function getStepTitle(category: SkincareCategory, need: SkinNeed | undefined): string {
  return category === 'serum' && need ? SERUM_TITLES[need.concern] : STEP_TITLES[category];
}

/** Returns what a step of `category` is for, whichever product it uses. */
export function getStepPurpose(period: Period, category: SkincareCategory): string {
  return (period === 'AM' ? MORNING_PURPOSES[category] : undefined) ?? PURPOSES[category];
}

/** Returns why a product was chosen, where `need` is the highest-weighted need that it addresses. */
export function describeChoice(need: SkinNeed | undefined, skinType: SkinType): string {
  if (!need || need.source === 'baseline') return `Chosen for ${skinType} skin.`;
  const label = need.sourceLabel.toLowerCase();
  return need.source === 'scan' ? `Chosen for the ${label} in your scan.` : `Chosen for your ${label} goal.`;
}

/** Removes the sentence of `describeChoice` from `reason`, since it is untrue of any other product. */
export function omitChoiceText(reason: string): string {
  return reason.replace(/ Chosen for [^.]+\./, '');
}
