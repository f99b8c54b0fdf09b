import { Button, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import creamUrl from '../../../assets/art/cream-rose.webp';
import powderUrl from '../../../assets/art/powder-sand.webp';
import silkUrl from '../../../assets/art/silk-rose.webp';
import { describeError } from '../api/request';
import classes from './components.module.css';

interface StateMessageProps {
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty, finished or failed state that fills a page. */
export function StateMessage({ title, message, children }: StateMessageProps): ReactNode {
  return (
    <Stack align="center" gap="xs" py={64} ta="center">
      <div className={classes.art}>
        {[silkUrl, creamUrl, powderUrl].map((url) => (
          <img key={url} src={url} alt="" />
        ))}
      </div>
      <Title order={2} fz={36}>
        {title}
      </Title>
      <Text c="dimmed" maw={440} style={{ textWrap: 'balance' }}>
        {message}
      </Text>
      <Group justify="center" gap="xs" mt="sm">
        {children}
      </Group>
    </Stack>
  );
}

interface FailedQuery {
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function LoadError({ query }: { query: FailedQuery }): ReactNode {
  return (
    <StateMessage title="That didn’t load" message={describeError(query.error)}>
      <Button loading={query.isFetching} onClick={() => query.refetch()}>
        Try again
      </Button>
    </StateMessage>
  );
}
