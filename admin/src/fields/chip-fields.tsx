import { Chip, Group, Input } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import { useArchetypeLabels } from '../api/content';
import { toOptions, type Option } from '../format';
import type { FieldProps } from './field-props';

export const EVERYONE_HINT = 'Leave a group empty to include everyone.';

interface ChipGroupProps extends Omit<FieldProps<unknown>, 'value' | 'onChange'> {
  role: 'group' | 'radiogroup';
  children: ReactNode;
}

function ChipGroup({ label, description, error, role, children }: ChipGroupProps): ReactNode {
  return (
    <Input.Wrapper label={label} labelElement="div" description={description} error={error}>
      <Group gap="xs" role={role} aria-label={label}>
        {children}
      </Group>
    </Input.Wrapper>
  );
}

/** Any number of the keys of `labels`. */
export function ChipsField({
  labels,
  value = [],
  onChange,
  ...groupProps
}: FieldProps<string[]> & { labels: Record<string, string> }): ReactNode {
  return (
    <ChipGroup {...groupProps} role="group">
      <Chip.Group multiple value={value} onChange={onChange}>
        {toOptions(labels).map((option) => (
          <Chip key={option.value} value={option.value}>
            {option.label}
          </Chip>
        ))}
      </Chip.Group>
    </ChipGroup>
  );
}

/** Exactly one of `options`. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...groupProps
}: FieldProps<Value> & { options: Option<Value>[] }): ReactNode {
  const groupName = useId();
  return (
    <ChipGroup {...groupProps} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option.label}
          type="radio"
          name={groupName}
          checked={option.value === value}
          onChange={() => onChange(option.value)}
        >
          {option.label}
        </Chip>
      ))}
    </ChipGroup>
  );
}

export function ArchetypesField(props: Omit<FieldProps<string[]>, 'label'>): ReactNode {
  return <ChipsField label="Archetypes" labels={useArchetypeLabels()} {...props} />;
}

export const ANTI_AGING_OPTIONS = [
  { value: false, label: 'No, for all ages' },
  { value: true, label: 'Yes, hide from under-18s' },
];

export function AntiAgingField(props: Omit<FieldProps<boolean | null>, 'label'>): ReactNode {
  return <ChoiceField label="Is it anti-aging?" options={ANTI_AGING_OPTIONS} {...props} />;
}
