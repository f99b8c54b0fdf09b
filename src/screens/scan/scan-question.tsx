import type { ScanAnswers } from '@tonelle/engine/schemas/scan';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/card';
import { ChipGroup } from '../../components/ui/chip';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { useScanActions, useScanDraft } from '../../state/scan';
import { QUESTIONS } from './question-text';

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
