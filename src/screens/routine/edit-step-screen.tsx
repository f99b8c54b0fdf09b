import type { ReactNode } from 'react';
import { useRoutineActions } from '../../state/routine';
import { StepForm } from './step-form';
import { StepRoute } from './step-route';

const PRODUCT_HINT =
  'Name what you already use here. To see whether a new product works, go back and choose “I switched product”.';

export function EditStepScreen(): ReactNode {
  const { saveStep } = useRoutineActions();
  return (
    <StepRoute
      renderStep={(step) => (
        <StepForm title="Edit step" initialStep={step} productHint={PRODUCT_HINT} onSave={saveStep} />
      )}
    />
  );
}
