import { Skeleton, Stack } from '@mantine/core';
import { BLANK_ITEMS } from '@tonelle/engine/admin/blank-items';
import type { ContentItem } from '@tonelle/engine/schemas/content';
import type { ReactNode } from 'react';
import { useLocation, useParams } from 'react-router';
import { z } from 'zod';
import { useRecord } from '../../api/content';
import { hasStatus } from '../../api/request';
import { LoadError } from '../../components/state-message';
import type { Section } from '../../sections';
import { FormLayout } from '../forms/form-layout';
import { NotFoundPage } from '../shell/error-pages';
import { ItemEditor } from './item-editor';

const ID_BYTE_COUNT = 16;

/** A link to a new item may carry initial field values. */
const presetStateSchema = z.object({ preset: z.record(z.string(), z.unknown()) });

/** `crypto.randomUUID` is absent when the page is served over plain HTTP on a private network. */
function createContentId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(ID_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function NewItemPage({ section }: { section: Section }): ReactNode {
  const location = useLocation();
  const preset = presetStateSchema.safeParse(location.state).data?.preset;
  const blankItem: ContentItem = section.lessonKind
    ? { ...BLANK_ITEMS.lessons, kind: section.lessonKind }
    : BLANK_ITEMS[section.kind];
  const item = { ...blankItem, ...preset, id: createContentId(), published: false };
  return <ItemEditor key={location.key} section={section} initialBase={{ item, version: null }} />;
}

export function EditPage({ section }: { section: Section }): ReactNode {
  const { id = '' } = useParams();
  const record = useRecord(section.kind, id);

  if (record.data) return <ItemEditor key={id} section={section} initialBase={record.data} />;
  if (hasStatus(record.error, 400, 404)) return <NotFoundPage />;
  if (record.isError) return <LoadError query={record} />;
  return (
    <Stack role="status" aria-label="Loading">
      <Skeleton h={52} w="40%" />
      <FormLayout aside={<Skeleton h={380} />}>
        <Skeleton h={320} />
        <Skeleton h={320} />
      </FormLayout>
    </Stack>
  );
}
