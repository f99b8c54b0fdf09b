import {
  createProductDraft,
  getDraftErrors,
  productDraftSchema,
  stepDraftSchema,
  type ProductDraft,
} from '@tonelle/engine/routine/drafts';
import { isSameProduct } from '@tonelle/engine/routine/product-reference';
import { getSkincareCategory } from '@tonelle/engine/routine/product-search';
import type { StepRecord } from '@tonelle/engine/routine/schedule';
import { omitChoiceText, STEP_TITLES } from '@tonelle/engine/routine/step-text';
import { MAX_STEPS_PER_PERIOD } from '@tonelle/engine/schemas/routine';
import type { SkincareCategory } from '@tonelle/engine/schemas/vocabulary';
import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { Text } from '../../components/ui/text';
import { TextField } from '../../components/ui/text-field';
import { useContent } from '../../state/content';
import { useSteps } from '../../state/routine';
import { CategoryRow } from './category-row';
import { FormScreen } from './form-screen';
import { FormSection } from './form-section';
import { ProductFields } from './product-fields';
import { PERIOD_OPTIONS } from './routine-text';
import { StepNotices } from './step-notices';
import { WeekdayPicker } from './weekday-picker';

const PERIOD_FULL_ERROR = `A routine holds up to ${MAX_STEPS_PER_PERIOD} steps for each time of day. Delete one first.`;

type StepDraft = Omit<StepRecord, 'product'> & { product: ProductDraft };

interface StepFormProps {
  title: string;
  initialStep: StepRecord;
  productHint?: string;
  onSave: (step: StepRecord) => void;
  /** Further sections. */
  children?: ReactNode;
}

/** Sets the category, and the title too unless the member has typed one. */
function applyCategory(draft: StepDraft, category: SkincareCategory | null): StepDraft {
  const getDefaultTitle = (value: SkincareCategory | null): string => (value ? STEP_TITLES[value] : '');
  const hasOwnTitle = draft.title !== '' && draft.title !== getDefaultTitle(draft.category);
  return { ...draft, category, title: hasOwnTitle ? draft.title : getDefaultTitle(category) };
}

export function StepForm({ title, initialStep, productHint, onSave, children }: StepFormProps): ReactNode {
  const { products } = useContent();
  const steps = useSteps();
  const [initialDraft] = useState<StepDraft>({
    ...initialStep,
    product: createProductDraft(initialStep.product),
  });
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const result = stepDraftSchema.safeParse(draft);
  const errors = hasSubmitted ? getDraftErrors(result.error) : {};
  const isPeriodFull =
    steps.filter(({ id, period }) => period === draft.period && id !== draft.id).length >=
    MAX_STEPS_PER_PERIOD;
  const updateDraft = (fields: Partial<StepDraft>): void => setDraft({ ...draft, ...fields });

  function handleProductChange(product: ProductDraft): void {
    const catalogProduct = products.find(({ id }) => id === product.catalogProduct?.productId);
    const category = draft.category ?? (catalogProduct ? getSkincareCategory(catalogProduct) : null);
    setDraft(applyCategory({ ...draft, product }, category));
  }

  function handleSave(): boolean {
    setHasSubmitted(true);
    if (!result.success || isPeriodFull) return false;
    const { product, reason } = result.data;
    const hasSameProduct = isSameProduct(product, initialStep.product);
    onSave({ ...result.data, id: draft.id, reason: hasSameProduct ? reason : omitChoiceText(reason) });
    return true;
  }

  return (
    <FormScreen
      title={title}
      saveLabel="Save step"
      isDirty={JSON.stringify(draft) !== JSON.stringify(initialDraft)}
      hasErrors={hasSubmitted && (!result.success || isPeriodFull)}
      onSave={handleSave}
    >
      <FormSection title="What’s the step?">
        <CategoryRow
          category={draft.category}
          onChange={(category) => setDraft(applyCategory(draft, category))}
        />
        <TextField
          label="Step name"
          placeholder="Such as Cleanse"
          value={draft.title}
          onChangeText={(text) => updateDraft({ title: text })}
          error={errors.title}
          returnKeyType="done"
        />
      </FormSection>
      <FormSection title="Which product?">
        <ProductFields
          draft={draft.product}
          category={draft.category}
          errors={errors}
          onChange={handleProductChange}
        />
        {productHint !== undefined && (
          <Text variant="small" color="secondaryText">
            {productHint}
          </Text>
        )}
      </FormSection>
      <FormSection title="When?" error={isPeriodFull ? PERIOD_FULL_ERROR : errors.weekdays}>
        <SegmentedControl
          label="Time of day"
          options={PERIOD_OPTIONS}
          value={draft.period}
          onChange={(period) => updateDraft({ period })}
          isStretched
        />
        <WeekdayPicker weekdays={draft.weekdays} onChange={(weekdays) => updateDraft({ weekdays })} />
        <StepNotices step={{ ...draft, product: productDraftSchema.safeParse(draft.product).data ?? null }} />
      </FormSection>
      {children}
      <TextField
        label="Note (optional)"
        placeholder="How you like to use it"
        value={draft.reason}
        onChangeText={(reason) => updateDraft({ reason })}
        error={errors.reason}
        multiline
      />
    </FormScreen>
  );
}
