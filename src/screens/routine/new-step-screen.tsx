import { createProductSwitch, DEFAULT_TARGET_METRIC } from '@tonelle/engine/routine/product-switches';
import { ALL_WEEKDAYS, type StepRecord } from '@tonelle/engine/routine/schedule';
import { PERIOD_LABELS } from '@tonelle/engine/schemas/labels';
import { useState, type ReactNode } from 'react';
import { showToast } from '../../components/ui/toast';
import { useToday } from '../../state/clock';
import { useRecordWriter } from '../../state/records';
import { useRoutineActions } from '../../state/routine';
import { StepForm } from './step-form';
import { TrialFields, type TrialDraft } from './trial-fields';
import { usePeriodParameter } from './use-period-parameter';

export function NewStepScreen(): ReactNode {
  const period = usePeriodParameter();
  const today = useToday();
  const { createUuid } = useRecordWriter();
  const { saveStep, addSwitch } = useRoutineActions();
  const [trial, setTrial] = useState<TrialDraft>({ startedOn: today, targetMetric: DEFAULT_TARGET_METRIC });
  const [emptyStep] = useState<StepRecord>(() => ({
    id: createUuid(),
    period,
    title: '',
    category: null,
    reason: '',
    product: null,
    weekdays: [...ALL_WEEKDAYS],
    startedOn: today,
    active: true,
  }));

  function handleSave(enteredStep: StepRecord): void {
    const step = { ...enteredStep, startedOn: trial.startedOn };
    saveStep(step);
    addSwitch(createProductSwitch(step, null, trial.targetMetric));
    showToast(`Added to your ${PERIOD_LABELS[step.period].toLowerCase()} routine`);
  }

  return (
    <StepForm title="New step" initialStep={emptyStep} onSave={handleSave}>
      <TrialFields trial={trial} onChange={setTrial} />
    </StepForm>
  );
}
