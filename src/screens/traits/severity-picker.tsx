import { SEVERITY_LABELS } from '@tonelle/engine/schemas/labels';
import { SEVERITIES, type Severity } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, ChipGroup, type Option } from '../../components/ui/chip';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { SPACE } from '../../constants/tokens';

type SeverityChoice = Severity | 'none';

const OPTIONS: Option<SeverityChoice>[] = [
  { value: 'none', label: 'None' },
  ...SEVERITIES.map((value) => ({ value, label: SEVERITY_LABELS[value] })),
];
/** In points divided by the font scale. Below it four segments do not fit, and chips wrap instead. */
const MIN_SEGMENTS_WIDTH = 320;

interface SeverityPickerProps {
  label: string;
  severity: Severity | null;
  onChange: (severity: Severity | null) => void;
}

export function SeverityPicker({ label, severity, onChange }: SeverityPickerProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const choice = severity ?? 'none';
  const selectChoice = (value: SeverityChoice): void => onChange(value === 'none' ? null : value);
  if (width / fontScale >= MIN_SEGMENTS_WIDTH) {
    return (
      <View style={styles.segments}>
        <SegmentedControl
          isStretched
          label={label}
          options={OPTIONS}
          value={choice}
          onChange={selectChoice}
        />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipGroup>
        {OPTIONS.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === choice}
            onPress={() => selectChoice(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ segments: { marginHorizontal: -SPACE.xs } });
