import { SEVERITY_LABELS } from '@tonelle/engine/schemas/labels';
import { SEVERITIES, type Severity } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import type { Option } from '../../components/ui/chip';
import { SegmentedControl } from '../../components/ui/segmented-control';

type SeverityChoice = Severity | 'none';

const OPTIONS: Option<SeverityChoice>[] = [
  { value: 'none', label: 'None' },
  ...SEVERITIES.map((value) => ({ value, label: SEVERITY_LABELS[value] })),
];

interface SeverityPickerProps {
  label: string;
  severity: Severity | null;
  onChange: (severity: Severity | null) => void;
}

export function SeverityPicker({ label, severity, onChange }: SeverityPickerProps): ReactNode {
  return (
    <SegmentedControl
      isStretched
      label={label}
      options={OPTIONS}
      value={severity ?? 'none'}
      onChange={(choice) => onChange(choice === 'none' ? null : choice)}
    />
  );
}
