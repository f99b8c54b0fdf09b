import { createProductDraft, getDraftErrors, productDraftSchema } from '@tonelle/engine/routine/drafts';
import { isSameProduct } from '@tonelle/engine/routine/product-reference';
import {
  createProductSwitch,
  DEFAULT_TARGET_METRIC,
  replaceProduct,
} from '@tonelle/engine/routine/product-switches';
import type { StepRecord } from '@tonelle/engine/routine/schedule';
import { PERIOD_LABELS } from '@tonelle/engine/schemas/labels';
import { useState, type ReactNode } from 'react';
import { ListGroup, SwitchRow } from '../../components/ui/list';
import { Text } from '../../components/ui/text';
import { showToast } from '../../components/ui/toast';
import { useToday } from '../../state/clock';
import { useRoutineActions, useSteps } from '../../state/routine';
import { FormScreen } from './form-screen';
import { FormSection } from './form-section';
import { ProductFields } from './product-fields';
import { StepNotices } from './step-notices';
import { StepRoute } from './step-route';
import { TrialFields, type TrialDraft } from './trial-fields';

function SwitchForm({ step }: { step: StepRecord }): ReactNode {
  const today = useToday();
  const { saveStep, addSwitch } = useRoutineActions();
  const [draft, setDraft] = useState(createProductDraft(null));
  const [trial, setTrial] = useState<TrialDraft>({ startedOn: today, targetMetric: DEFAULT_TARGET_METRIC });
  const [includesOtherPeriod, setIncludesOtherPeriod] = useState(true);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const otherPeriodStep = useSteps().find(
    ({ period, product }) =>
      period !== step.period && product !== null && isSameProduct(product, step.product),
  );
  const { data: newProduct, error } = productDraftSchema.safeParse(draft);

  function handleSave(): boolean {
    setHasSubmitted(true);
    if (!newProduct) return false;
    const switchedStep = replaceProduct(step, newProduct, trial.startedOn);
    saveStep(switchedStep);
    if (otherPeriodStep && includesOtherPeriod)
      saveStep(replaceProduct(otherPeriodStep, newProduct, trial.startedOn));
    // Choosing the step's own product records when the member began to use what the routine recommended.
    const oldProduct = isSameProduct(step.product, newProduct) ? null : step.product;
    addSwitch(createProductSwitch(switchedStep, oldProduct, trial.targetMetric));
    showToast('Saved. Follow it in your tracker.');
    return true;
  }

  return (
    <FormScreen
      title="Switch product"
      saveLabel="Save switch"
      isDirty={newProduct !== null || draft.ownName !== '' || draft.ownLink !== ''}
      hasErrors={hasSubmitted && !newProduct}
      onSave={handleSave}
    >
      <FormSection
        title="What do you use now?"
        error={hasSubmitted && newProduct === null ? 'Choose a product, or name your own' : undefined}
      >
        {step.product && (
          <Text variant="small" color="secondaryText">
            Until now: {step.product.name}
          </Text>
        )}
        <ProductFields
          draft={draft}
          category={step.category}
          errors={hasSubmitted ? getDraftErrors(error) : {}}
          onChange={setDraft}
        />
        {newProduct && <StepNotices step={{ ...step, product: newProduct }} />}
        {otherPeriodStep && (
          <ListGroup>
            <SwitchRow
              title={`In the ${PERIOD_LABELS[otherPeriodStep.period].toLowerCase()} too`}
              detail="You use the same product then"
              isOn={includesOtherPeriod}
              onChange={setIncludesOtherPeriod}
            />
          </ListGroup>
        )}
      </FormSection>
      <TrialFields trial={trial} onChange={setTrial} />
    </FormScreen>
  );
}

export function SwitchProductScreen(): ReactNode {
  return <StepRoute renderStep={(step) => <SwitchForm step={step} />} />;
}
