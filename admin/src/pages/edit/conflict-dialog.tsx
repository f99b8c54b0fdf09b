import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { listChangedProperties, mergeItems } from '@tonelle/engine/admin/merge-items';
import type { ContentKind } from '@tonelle/engine/schemas/content';
import type { ReactNode } from 'react';
import { Notice } from '../../components/tones';
import { formatDateTime, formatList } from '../../format';
import type { ItemForm } from './use-item-form';

/** The properties whose names are not already plain words. */
const PROPERTY_LABELS: Partial<Record<string, string>> = {
  archetypeIds: 'archetypes',
  authorName: 'author',
  authorRole: 'author’s role',
  celebrityMatches: 'celebrity matches',
  coverKey: 'cover image',
  durationMin: 'length',
  faceShapes: 'face shapes',
  hairColors: 'hair colors',
  hairStyleIds: 'hairstyles',
  imageKey: 'photo',
  isAntiAging: 'anti-aging answer',
  keyIngredients: 'key ingredients',
  lessonId: 'linked lesson',
  linkUrl: 'link',
  moodboardKeys: 'moodboard',
  period: 'time of day',
  productIds: 'products',
  published: 'status',
  shadeHex: 'shade color',
  skinTypes: 'skin types',
  suitsSkinTypes: 'skin types',
  suitsUndertones: 'undertones',
  targetConcerns: 'concerns',
  videoKey: 'video',
};

function formatProperties(names: string[]): string {
  return formatList(names.map((name) => PROPERTY_LABELS[name] ?? name));
}

/** Explains a refused save. Closing it leaves the form as it is. */
export function ConflictDialog<Kind extends ContentKind>({
  form,
  base,
  saveOutcome,
  rebaseForm,
}: ItemForm<Kind>): ReactNode {
  if (saveOutcome === undefined || saveOutcome.status === 'saved') return null;

  if (saveOutcome.status === 'deleted') {
    const continueAsNew = (): void =>
      rebaseForm({ item: { ...base.item, published: false }, version: null }, form.values);
    return (
      <Modal opened onClose={continueAsNew} title="Someone deleted this">
        <Text c="dimmed">Everything you typed is still here. Save again to bring it back.</Text>
        <Group justify="flex-end" mt="lg">
          <Button onClick={continueAsNew}>Keep editing</Button>
        </Group>
      </Modal>
    );
  }

  const { record } = saveOutcome;
  const { item: mergedItem, conflictingProperties } = mergeItems(base.item, form.values, record.item);
  const remoteChanges = listChangedProperties(base.item, record.item);
  const remoteAction =
    remoteChanges.length === 0 ? 'saved it' : `changed the ${formatProperties(remoteChanges)}`;
  return (
    <Modal opened onClose={() => rebaseForm(base, form.values)} title="There’s a newer version" size={520}>
      <Stack>
        <Text c="dimmed">
          {record.updatedBy ?? 'Another editor'} {remoteAction} on {formatDateTime(record.updatedAt)}, so your
          save didn’t go through. Everything you typed is still here.
        </Text>
        {conflictingProperties.length === 0 ? (
          <Notice tone="success">You changed different things, so combining keeps all of it.</Notice>
        ) : (
          <Notice tone="warning">
            You both changed the {formatProperties(conflictingProperties)}. Combining keeps yours in place of
            theirs.
          </Notice>
        )}
        <Group justify="flex-end" gap="xs">
          <Button variant="danger" onClick={() => rebaseForm(record, record.item)}>
            Discard mine
          </Button>
          <Button data-autofocus onClick={() => rebaseForm(record, mergedItem)}>
            Combine and review
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
