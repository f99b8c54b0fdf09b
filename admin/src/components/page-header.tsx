import { Box, Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Overline } from './overline';

interface PageHeaderProps {
  overline: string;
  title: string;
  description: string;
  /** The page's actions. */
  children?: ReactNode;
}

export function DocumentTitle({ title }: { title: string }): ReactNode {
  return <title>{`${title} · Tonelle Studio`}</title>;
}

export function PageHeader({ overline, title, description, children }: PageHeaderProps): ReactNode {
  return (
    <Group justify="space-between" align="flex-end" mb="lg">
      <DocumentTitle title={title} />
      <Box>
        <Overline>{overline}</Overline>
        <Title>{title}</Title>
        <Text c="dimmed" mt={4}>
          {description}
        </Text>
      </Box>
      <Group gap="xs">{children}</Group>
    </Group>
  );
}
