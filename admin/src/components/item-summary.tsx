import { Box, Group, Text } from '@mantine/core';
import { getContentTitle } from '@tonelle/engine/admin/content-items';
import type { ContentItem } from '@tonelle/engine/schemas/content';
import type { ReactNode } from 'react';
import { describeItem } from '../describe-item';
import { Thumbnail } from './content-art';

export function ItemSummary({ item }: { item: ContentItem }): ReactNode {
  return (
    <Group wrap="nowrap" gap="sm" flex={1} miw={0}>
      <Thumbnail item={item} />
      <Box miw={0}>
        <Text fw={600} lineClamp={1}>
          {getContentTitle(item)}
        </Text>
        <Text size="sm" c="dimmed" lineClamp={1}>
          {describeItem(item)}
        </Text>
      </Box>
    </Group>
  );
}
