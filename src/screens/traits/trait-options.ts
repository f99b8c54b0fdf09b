import type { Traits } from '@tonelle/engine/members/traits';
import { getArchetypeName } from '@tonelle/engine/profile/archetype-name';
import type { TraitName } from '@tonelle/engine/profile/corrections';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import {
  CONTRAST_LABELS,
  EYE_SHAPE_LABELS,
  FACE_SHAPE_LABELS,
  SKIN_TYPE_LABELS,
  UNDERTONE_LABELS,
} from '@tonelle/engine/schemas/labels';
import type { DoneScan, ScanAnswers } from '@tonelle/engine/schemas/scan';
import {
  CONTRAST_SIGNS,
  EYE_SHAPE_SIGNS,
  FACE_SHAPE_SIGNS,
  SKIN_TYPE_SIGNS,
  UNDERTONE_REASONS,
  UNDERTONE_SIGNS,
} from './trait-text';

type TextByValue = Record<string, string>;

const FIXED_OPTIONS: Record<
  Exclude<TraitName, 'archetypeId'>,
  { labels: TextByValue; signs: TextByValue }
> = {
  undertone: { labels: UNDERTONE_LABELS, signs: UNDERTONE_SIGNS },
  contrast: { labels: CONTRAST_LABELS, signs: CONTRAST_SIGNS },
  faceShape: { labels: FACE_SHAPE_LABELS, signs: FACE_SHAPE_SIGNS },
  eyeShape: { labels: EYE_SHAPE_LABELS, signs: EYE_SHAPE_SIGNS },
  skinType: { labels: SKIN_TYPE_LABELS, signs: SKIN_TYPE_SIGNS },
};

const FEEL_PHRASES: Record<ScanAnswers['feelAfterCleansing'], string> = {
  tight: 'feels tight',
  comfortable: 'feels comfortable',
  oily: 'soon feels oily',
};

const SHINE_PHRASES: Record<ScanAnswers['middayShine'], string> = {
  none: 'stays matte',
  t_zone: 'shines in the T-zone',
  all_over: 'shines all over',
};

export interface TraitOption {
  value: string;
  label: string;
  /** How a member can recognize this value in a mirror. */
  description: string | undefined;
}

function listAllOptions(name: TraitName, archetypes: readonly Archetype[]): TraitOption[] {
  if (name === 'archetypeId') {
    return archetypes.map((archetype) => ({
      value: archetype.id,
      label: archetype.name,
      description: archetype.tagline,
    }));
  }
  const { labels, signs } = FIXED_OPTIONS[name];
  return Object.entries(labels).map(([value, label]) => ({ value, label, description: signs[value] }));
}

export function getTraitLabel(name: TraitName, value: string, archetypes: readonly Archetype[]): string {
  return name === 'archetypeId'
    ? getArchetypeName(archetypes, value)
    : (FIXED_OPTIONS[name].labels[value] ?? value);
}

/** Returns the scan's second-best value, for the two traits that have one. */
export function getRunnerUp(name: TraitName, scan: DoneScan): string | null {
  if (name === 'archetypeId') return scan.secondaryArchetypeId;
  return name === 'faceShape' ? scan.secondaryFaceShape : null;
}

/** Lists the scan's result first and its runner-up second. A member's choice does not reorder the list. */
export function listTraitOptions(
  name: TraitName,
  scan: DoneScan,
  archetypes: readonly Archetype[],
): TraitOption[] {
  const leadingValues = [getRunnerUp(name, scan), scan[name]];
  return listAllOptions(name, archetypes).sort(
    (first, second) => leadingValues.indexOf(second.value) - leadingValues.indexOf(first.value),
  );
}

function explainSkinType({ skinType, answers }: DoneScan): string {
  if (skinType === 'sensitive')
    return `You said that new products ${answers.productReactions} irritate your skin.`;
  return `You said your skin ${FEEL_PHRASES[answers.feelAfterCleansing]} after washing and ${SHINE_PHRASES[answers.middayShine]} by midday. We weighed that with the sheen in your photo.`;
}

function explainScanResult(name: TraitName, scan: DoneScan): string {
  switch (name) {
    case 'archetypeId':
      return `The closest match to the warmth, depth and clarity of your skin, eyes and ${scan.answers.hair === 'natural' ? 'hair' : 'brows'}.`;
    case 'undertone':
      return UNDERTONE_REASONS[scan.undertone];
    case 'contrast':
      return CONTRAST_SIGNS[scan.contrast];
    case 'faceShape':
      return FACE_SHAPE_SIGNS[scan.faceShape];
    case 'eyeShape':
      return EYE_SHAPE_SIGNS[scan.eyeShape];
    case 'skinType':
      return explainSkinType(scan);
  }
}

/** Says why the trait has its value: what the scan found, or that the member chose otherwise. */
export function explainTrait(name: TraitName, traits: Traits, archetypes: readonly Archetype[]): string {
  const { scan } = traits;
  if (traits[name] !== scan[name])
    return `You chose this. Your scan suggested ${getTraitLabel(name, scan[name], archetypes)}.`;
  const runnerUp = getRunnerUp(name, scan);
  const reason = explainScanResult(name, scan);
  return runnerUp === null ? reason : `${reason}\nRunner-up: ${getTraitLabel(name, runnerUp, archetypes)}.`;
}
