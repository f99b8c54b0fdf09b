import { Box, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';

interface TitledCardProps {
  title: string;
  description?: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function TitledCard({ title, description, accessory, children }: TitledCardProps): ReactNode {
  const titleId = useId();
  return (
    <Paper component="section" aria-labelledby={titleId} p={{ base: 18, sm: 'lg' }} miw={0}>
      <Stack gap={20}>
        <Box>
          <Group justify="space-between" gap="xs">
            <Title order={2} id={titleId}>
              {title}
            </Title>
            {accessory}
          </Group>
          {description !== undefined && (
            <Text c="dimmed" size="sm" mt={4}>
              {description}
            </Text>
          )}
        </Box>
        {children}
      </Stack>
    </Paper>
  );
}
