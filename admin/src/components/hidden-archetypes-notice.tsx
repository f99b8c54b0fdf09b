import { Box } from '@mantine/core';
import { SEASONAL_ARCHETYPE_IDS } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { useArchetypes } from '../api/content';
import { formatList } from '../format';
import { Notice } from './tones';

/** Warns while an archetype that the color scan assigns is unpublished. */
export function HiddenArchetypesNotice(): ReactNode {
  const hiddenNames = useArchetypes()
    .filter((archetype) => !archetype.published && SEASONAL_ARCHETYPE_IDS.some((id) => id === archetype.id))
    .map((archetype) => archetype.name);
  if (hiddenNames.length === 0) return null;
  return (
    <Box mb="md">
      <Notice tone="warning">
        The color scan still gives members {formatList(hiddenNames)}. They have no palette or moodboard until
        you publish again.
      </Notice>
    </Box>
  );
}
