import { Skeleton, Stack } from '@mantine/core';
import { BLANK_ITEMS } from '@tonelle/engine/admin/blank-items';
import type { ContentItem } from '@tonelle/engine/schemas/content';
import { useState, type ReactNode } from 'react';
import { useLoaderData, useLocation, useParams, type LoaderFunctionArgs } from 'react-router';
import { z } from 'zod';
import { useRecord } from '../../api/content';
import { hasStatus } from '../../api/request';
import { LoadError } from '../../components/state-message';
import type { Section } from '../../sections';
import { FormLayout } from '../forms/form-layout';
import { NotFoundPage } from '../shell/error-pages';
import { ItemEditor } from './item-editor';

const NEW_ITEM_SEGMENT = 'new';
const ID_BYTE_COUNT = 16;

/** A link to a new item may carry initial field values. */
const presetStateSchema = z.object({ preset: z.record(z.string(), z.unknown()) });

/** `crypto.randomUUID` is absent when the page is served over plain HTTP on a private network. */
function createContentId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(ID_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The route's loader. A new item gets its id before it is saved. */
export function resolveItemId({ params: { id = NEW_ITEM_SEGMENT } }: LoaderFunctionArgs): string {
  return id === NEW_ITEM_SEGMENT ? createContentId() : id;
}

interface ItemProps {
  section: Section;
  id: string;
}

function NewItem({ section, id }: ItemProps): ReactNode {
  const preset = presetStateSchema.safeParse(useLocation().state).data?.preset;
  const blankItem: ContentItem = section.lessonKind
    ? { ...BLANK_ITEMS.lessons, kind: section.lessonKind }
    : BLANK_ITEMS[section.kind];
  const item = { ...blankItem, ...preset, id, published: false };
  return <ItemEditor section={section} initialBase={{ item, version: null }} />;
}

function StoredItem({ section, id }: ItemProps): ReactNode {
  const record = useRecord(section.kind, id);

  if (record.data) return <ItemEditor section={section} initialBase={record.data} />;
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

function Item(props: ItemProps): ReactNode {
  // The first save changes the URL to the item's own, which must not remount the form.
  const [wasOpenedAsNew] = useState(useParams().id === NEW_ITEM_SEGMENT);
  return wasOpenedAsNew ? <NewItem {...props} /> : <StoredItem {...props} />;
}

export function EditPage({ section }: { section: Section }): ReactNode {
  const id = useLoaderData<typeof resolveItemId>();
  return <Item key={id} section={section} id={id} />;
}
