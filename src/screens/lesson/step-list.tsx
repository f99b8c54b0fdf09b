import { formatStepDuration } from '@tonelle/engine/learn/format';
import type { LessonStep } from '@tonelle/engine/schemas/lesson';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/ui/card';
import { CheckMark } from '../../components/ui/marks';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { RADIUS, SPACE } from '../../constants/tokens';

interface StepListProps {
  steps: readonly LessonStep[];
  /** Omit both for a list that only previews the steps. */
  currentIndex?: number;
  onSelect?: (stepIndex: number) => void;
}

export function StepList({ steps, currentIndex = -1, onSelect }: StepListProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {steps.map((step, index) => {
        const isDone = index < currentIndex;
        const isCurrent = index === currentIndex;
        const content = (
          <>
            {isDone ? (
              <CheckMark isChecked />
            ) : (
              <View style={[styles.number, isCurrent && styles.currentNumber]}>
                <Text
                  variant="caption"
                  color={isCurrent ? 'text' : 'secondaryText'}
                  maxFontSizeMultiplier={1.2}
                >
                  {index + 1}
                </Text>
              </View>
            )}
            <View style={styles.text}>
              <Text variant="label" color={isDone ? 'secondaryText' : 'text'}>
                {step.title}
              </Text>
              {step.durationSeconds !== null && (
                <Text variant="small" color="secondaryText">
                  {formatStepDuration(step.durationSeconds)}
                </Text>
              )}
            </View>
          </>
        );
        if (onSelect === undefined)
          return (
            <View key={index} accessible style={styles.row}>
              {content}
            </View>
          );
        return (
          <Touchable
            key={index}
            label={`${isCurrent ? 'Current step' : 'Go to step'} ${index + 1}: ${step.title}`}
            onPress={() => onSelect(index)}
            style={[styles.row, isCurrent && styles.currentRow]}
          >
            {content}
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { padding: 6 },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  currentRow: { backgroundColor: palette.brandTint },
  number: {
    width: 26,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.pill,
  },
  currentNumber: { borderWidth: 2, borderColor: palette.brand },
  text: { flex: 1 },
}));
