import { schemaResolver, useForm, type UseFormReturnType } from '@mantine/form';
import type { ContentRecord } from '@tonelle/engine/admin/api';
import { CONTENT_SCHEMAS } from '@tonelle/engine/admin/content-items';
import { listChangedProperties, mergeItems } from '@tonelle/engine/admin/merge-items';
import type { ContentItem, ContentKind } from '@tonelle/engine/schemas/content';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { fetchRecord, saveItem, useContentMutation } from '../../api/content';
import { RequestError } from '../../api/request';
import { showError, showErrorMessage } from '../../components/toasts';

/** The stored state that the form's changes are measured against. A null `version` is an unsaved item. */
export interface FormBase<Kind extends ContentKind> {
  item: ContentItem<Kind>;
  version: number | null;
}

type SaveOutcome<Kind extends ContentKind> =
  { status: 'saved' | 'conflict'; record: ContentRecord<Kind> } | { status: 'deleted' };

export interface ItemForm<Kind extends ContentKind> {
  form: UseFormReturnType<ContentItem<Kind>>;
  base: FormBase<Kind>;
  isChanged: boolean;
  /** Changes when the values are replaced from outside, so that the fields can be remounted. */
  rebaseCount: number;
  /** The `published` value of the save in progress, or null. */
  pendingPublished: boolean | null;
  saveOutcome: SaveOutcome<Kind> | undefined;
  saveForm: (published: boolean) => void;
  rebaseForm: (base: FormBase<Kind>, values: ContentItem<Kind>) => void;
}

async function submitItem<Kind extends ContentKind>(
  kind: Kind,
  item: ContentItem<Kind>,
  baseVersion: number | null,
): Promise<SaveOutcome<Kind>> {
  try {
    return { status: 'saved', record: await saveItem(kind, item, baseVersion) };
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    if (error.code === 'content_deleted') return { status: 'deleted' };
    if (error.code === 'version_conflict')
      return { status: 'conflict', record: await fetchRecord(kind, item.id) };
    throw error;
  }
}

function focusFirstError(): void {
  const message = document.querySelector('.mantine-InputWrapper-error');
  message?.parentElement?.querySelector<HTMLElement>('input, textarea')?.focus({ preventScroll: true });
  message?.scrollIntoView({ block: 'center' });
}

/** The state of one item's form: its values, what is stored, and the result of the last save. */
export function useItemForm<Kind extends ContentKind>(
  kind: Kind,
  initialBase: FormBase<Kind>,
  onSaved: (record: ContentRecord<Kind>, previousBase: FormBase<Kind>) => void,
): ItemForm<Kind> {
  const schema = CONTENT_SCHEMAS[kind];
  const [base, setBase] = useState(initialBase);
  const [rebaseCount, setRebaseCount] = useState(0);
  const form = useForm<ContentItem<Kind>>({ initialValues: initialBase.item });
  const saveMutation = useContentMutation((item: ContentItem<Kind>) => submitItem(kind, item, base.version));

  function saveForm(published: boolean): void {
    if (saveMutation.isPending) return;
    const submittedValues = form.getValues();
    const item = { ...submittedValues, published };
    const errors = schemaResolver(schema, { sync: true })(item);
    flushSync(() => form.setErrors(errors));
    if (Object.keys(errors).length > 0) {
      focusFirstError();
      showErrorMessage('Not saved yet. Check the marked fields.');
      return;
    }

    saveMutation.mutate(item, {
      onError: showError,
      onSuccess: (outcome) => {
        if (outcome.status !== 'saved') return;
        setBase(outcome.record);
        // Keeps whatever was typed while the request was in flight.
        form.setValues<ContentItem<Kind>>(
          mergeItems(submittedValues, form.getValues(), outcome.record.item).item,
        );
        onSaved(outcome.record, base);
      },
    });
  }

  function rebaseForm(nextBase: FormBase<Kind>, values: ContentItem<Kind>): void {
    setBase(nextBase);
    form.setValues<ContentItem<Kind>>(values);
    setRebaseCount(rebaseCount + 1);
    saveMutation.reset();
  }

  return {
    form,
    base,
    isChanged: listChangedProperties(base.item, form.values).length > 0,
    rebaseCount,
    pendingPublished: saveMutation.isPending ? saveMutation.variables.published : null,
    saveOutcome: saveMutation.data,
    saveForm,
    rebaseForm,
  };
}
