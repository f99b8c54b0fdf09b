import type { ScanAnswers } from '@tonelle/engine/schemas/scan';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/card';
import { ChipGroup, type Option } from '../../components/ui/chip';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { useScanActions, useScanDraft } from '../../state/scan';

export const COLOR_QUESTION_NAMES = ['hair'] as const;
export const SKIN_QUESTION_NAMES = ['feelAfterCleansing', 'middayShine', 'productReactions'] as const;

const QUESTIONS: {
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

export function ScanQuestion({ name }: { name: keyof ScanAnswers }): ReactNode {
  const { answers } = useScanDraft();
  const actions = useScanActions();
  const { text, options } = QUESTIONS[name];
  return (
    <Card style={styles.card}>
      <Text variant="subheading">{text}</Text>
      <ChipGroup<string>
        label={text}
        options={options}
        value={answers[name] ?? null}
        onChange={(value) => void actions.setAnswers({ [name]: value })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
