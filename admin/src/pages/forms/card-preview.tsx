import { Box, Stack, Text, Title } from '@mantine/core';
import { getContentTitle } from '@tonelle/engine/admin/content-items';
import type { ContentItem } from '@tonelle/engine/schemas/content';
import type { ReactNode } from 'react';
import { ContentArt } from '../../components/content-art';
import { Overline } from '../../components/overline';
import { TitledCard } from '../../components/titled-card';
import classes from './forms.module.css';

interface CardPreviewProps {
  item: ContentItem;
  overline: string;
  text: string;
  children?: ReactNode;
}

export function CardPreview({ item, overline, text, children }: CardPreviewProps): ReactNode {
  return (
    <TitledCard title="Preview">
      <div className={classes.memberCard}>
        <Box h={170}>
          <ContentArt item={item} />
        </Box>
        <Stack gap={4} p={18}>
          <Overline>{overline}</Overline>
          <Title order={3} size="h2">
            {getContentTitle(item).trim() || 'Untitled'}
          </Title>
          <Text c="dimmed" fz={14}>
            {text}
          </Text>
          {children}
        </Stack>
      </div>
    </TitledCard>
  );
}
