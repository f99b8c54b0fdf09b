import { ActionIcon, Box, Button, Group, Text, Title } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import type { ContentRecord } from '@tonelle/engine/admin/api';
import { getContentTitle } from '@tonelle/engine/admin/content-items';
import type { ContentKind } from '@tonelle/engine/schemas/content';
import type { ComponentType, ReactNode } from 'react';
import { IoChevronBack } from 'react-icons/io5';
import { useLocation, useNavigate } from 'react-router';
import { z } from 'zod';
import { useIsUploading } from '../../api/media';
import { HiddenArchetypesNotice } from '../../components/hidden-archetypes-notice';
import { LeaveGuard } from '../../components/leave-guard';
import { Overline } from '../../components/overline';
import { DocumentTitle } from '../../components/page-header';
import { showSuccess } from '../../components/toasts';
import { StatusTag } from '../../components/tones';
import type { Section } from '../../sections';
import { ArchetypeForm } from '../forms/archetype-form';
import type { FormProps } from '../forms/form-layout';
import { LessonForm } from '../forms/lesson-form';
import { LookForm } from '../forms/look-form';
import { ProductForm } from '../forms/product-form';
import { TipForm } from '../forms/tip-form';
import { ConflictDialog } from './conflict-dialog';
import classes from './edit.module.css';
import { ItemMenu } from './item-menu';
import { useItemForm, type FormBase } from './use-item-form';

const FORMS: { [Kind in ContentKind]: ComponentType<FormProps<Kind>> } = {
  archetypes: ArchetypeForm,
  products: ProductForm,
  looks: LookForm,
  lessons: LessonForm,
  tips: TipForm,
};

const listStateSchema = z.object({ isFromList: z.literal(true) });

/** Going back in history keeps the list's search, page and scroll position. */
function BackButton({ section }: { section: Section }): ReactNode {
  const navigate = useNavigate();
  const isFromList = listStateSchema.safeParse(useLocation().state).success;
  return (
    <ActionIcon
      variant="default"
      aria-label={`Back to ${section.noun}s`}
      onClick={() => void (isFromList ? navigate(-1) : navigate(section.path))}
    >
      <IoChevronBack size={20} />
    </ActionIcon>
  );
}

/** A tags field adds its typed text to the form's values only when it loses focus. */
function commitFocusedField(): void {
  const field = document.activeElement;
  if (!(field instanceof HTMLInputElement)) return;
  field.blur();
  field.focus();
}

interface ItemEditorProps<Kind extends ContentKind> {
  section: Section<Kind>;
  /** Read once, on mount. */
  initialBase: FormBase<Kind>;
}

export function ItemEditor<Kind extends ContentKind>({
  section,
  initialBase,
}: ItemEditorProps<Kind>): ReactNode {
  const navigate = useNavigate();
  const isUploading = useIsUploading();
  const itemForm = useItemForm(section.kind, initialBase, handleSaved);
  const { form, base, isChanged, pendingPublished, saveForm } = itemForm;
  const isPublished = base.item.published;
  const isNew = base.version === null;
  const canSave = (isChanged || isNew) && !isUploading;
  const title = getContentTitle(form.values).trim() || `New ${section.noun}`;
  const Form: ComponentType<FormProps<Kind>> = FORMS[section.kind];

  function handleSaved({ item }: ContentRecord, previousBase: FormBase<Kind>): void {
    if (item.published === previousBase.item.published) showSuccess('Saved.');
    else
      showSuccess(
        item.published ? 'Published. Members can see it now.' : 'Unpublished. Members no longer see it.',
      );
    if (previousBase.version === null)
      void navigate(`${section.path}/${item.id}`, { replace: true, preventScrollReset: true });
  }

  function saveChanges(): void {
    commitFocusedField();
    if (!isUploading) saveForm(isPublished);
  }

  useHotkeys([['mod+S', saveChanges]], []);

  return (
    <>
      <DocumentTitle title={title} />
      <div className={classes.bar}>
        <Group wrap="nowrap" gap="sm" className={classes.heading}>
          <BackButton section={section} />
          <Box miw={0}>
            <Group gap="xs">
              <Overline>{section.noun}</Overline>
              <StatusTag isPublished={isPublished} />
              <Text size="xs" c="dimmed" role="status">
                {isUploading ? 'Uploading' : isChanged && 'Unsaved changes'}
              </Text>
            </Group>
            <Title fz={{ base: 27, sm: 36 }} lh={1.2} lineClamp={1}>
              {title}
            </Title>
          </Box>
        </Group>
        <Group gap="xs" wrap="nowrap" className={classes.actions}>
          {!isNew && <ItemMenu section={section} item={base.item} />}
          <Button
            variant="light"
            disabled={isPublished ? isUploading : !canSave}
            loading={pendingPublished === false}
            onClick={() => saveForm(false)}
          >
            {isPublished ? 'Unpublish' : 'Save draft'}
          </Button>
          <Button
            disabled={isPublished ? !canSave : isUploading}
            loading={pendingPublished === true}
            onClick={() => saveForm(true)}
          >
            {isPublished ? 'Save' : 'Publish'}
          </Button>
        </Group>
      </div>
      {section.kind === 'archetypes' && <HiddenArchetypesNotice />}
      <Form key={itemForm.rebaseCount} form={form} />
      <ConflictDialog {...itemForm} />
      <LeaveGuard hasUnsavedChanges={isChanged || isUploading} />
    </>
  );
}
