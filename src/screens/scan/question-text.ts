import type { ScanAnswers } from '@tonelle/engine/schemas/scan';
import type { Option } from '../../components/ui/chip';

export const COLOR_QUESTION_NAMES = ['hair'] as const;
export const SKIN_QUESTION_NAMES = ['feelAfterCleansing', 'middayShine', 'productReactions'] as const;

export const QUESTIONS: {
  [Name in keyof ScanAnswers]: { text: string; options: readonly Option<ScanAnswers[Name]>[] };
} = {
  hair: {
    text: 'How is your hair today?',
    options: [
      { value: 'natural', label: 'Natural color' },
      { value: 'dyed', label: 'Dyed' },
      { value: 'covered', label: 'Covered' },
      { value: 'absent', label: 'Shaved or bald' },
    ],
  },
  feelAfterCleansing: {
    text: 'After cleansing, it feels…',
    options: [
      { value: 'tight', label: 'Tight' },
      { value: 'comfortable', label: 'Comfortable' },
      { value: 'oily', label: 'Oily' },
    ],
  },
  middayShine: {
    text: 'By midday, it shines…',
    options: [
      { value: 'none', label: 'Hardly at all' },
      { value: 't_zone', label: 'On forehead and nose' },
      { value: 'all_over', label: 'All over' },
    ],
  },
  productReactions: {
    text: 'New products sting or itch…',
    options: [
      { value: 'rarely', label: 'Rarely' },
      { value: 'sometimes', label: 'Sometimes' },
      { value: 'often', label: 'Often' },
    ],
  },
};

/** Returns the labels of the answers to the questions in `names`, as one line. */
export function formatAnswers(answers: Partial<ScanAnswers>, names: readonly (keyof ScanAnswers)[]): string {
  return names
    .flatMap((name) => QUESTIONS[name].options.find(({ value }) => value === answers[name])?.label ?? [])
    .join(' · ');
}
