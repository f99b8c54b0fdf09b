import { parseLocalDate, toLocalDate } from '@tonelle/engine/dates/local-date';
import { getVisibleMetrics } from '@tonelle/engine/members/age-rules';
import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import type { ProductSwitch } from '@tonelle/engine/schemas/routine';
import { endOfDay } from 'date-fns/endOfDay';
import type { ReactNode } from 'react';
import { DateTimeRow } from '../../components/ui/date-time-row';
import { ListGroup } from '../../components/ui/list';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { Text } from '../../components/ui/text';
import { useToday } from '../../state/clock';
import { useProfile } from '../../state/member';
import { FormSection } from './form-section';

export type TrialDraft = Pick<ProductSwitch, 'startedOn' | 'targetMetric'>;

/** The start date and target metric of a product switch. */
export function TrialFields({
  trial,
  onChange,
}: {
  trial: TrialDraft;
  onChange: (trial: TrialDraft) => void;
}): ReactNode {
  const today = useToday();
  const { ageBand } = useProfile();
  return (
    <FormSection title="What should it improve?">
      <SegmentedControl
        isStretched
        label="What it should improve"
        options={getVisibleMetrics(ageBand).map((metric) => ({
          value: metric,
          label: METRIC_LABELS[metric],
        }))}
        value={trial.targetMetric}
        onChange={(targetMetric) => onChange({ ...trial, targetMetric })}
      />
      <ListGroup>
        <DateTimeRow
          mode="date"
          icon="calendar-outline"
          label="Started on"
          value={parseLocalDate(trial.startedOn)}
          maximumDate={endOfDay(parseLocalDate(today))}
          onChange={(date) => onChange({ ...trial, startedOn: toLocalDate(date) })}
        />
      </ListGroup>
      <Text variant="small" color="secondaryText">
        Your tracker compares the two weeks before this day with weeks three and four after it.
      </Text>
    </FormSection>
  );
}
