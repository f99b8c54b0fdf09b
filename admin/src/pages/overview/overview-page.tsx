import { Button, Group, Paper, SimpleGrid, Skeleton, Stack, Text, Title } from '@mantine/core';
import type { Overview } from '@tonelle/engine/admin/api';
import type { ReactNode } from 'react';
import { IoAdd, IoCloudUploadOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useOverview } from '../../api/content';
import { IconTile } from '../../components/icon-tile';
import { Overline } from '../../components/overline';
import { DocumentTitle } from '../../components/page-header';
import { LoadError } from '../../components/state-message';
import { formatCount, formatNumber } from '../../format';
import { getSection, SECTIONS, type Section } from '../../sections';
import { GapsCard, RecentEditsCard } from './activity-cards';
import classes from './overview.module.css';

const SHORTCUTS = [
  { path: '/lessons/new', label: 'New lesson', icon: IoAdd },
  { path: '/looks/new', label: 'New look', icon: IoAdd },
  { path: '/products/import', label: 'Import products', icon: IoCloudUploadOutline },
];

function SectionCount({ section, counts }: { section: Section; counts: Overview['counts'] }): ReactNode {
  const { publishedCount = 0, draftCount = 0 } = counts.find((count) => getSection(count) === section) ?? {};
  return (
    <Paper component={Link} to={section.path} className={classes.count}>
      <IconTile icon={section.icon} />
      <Title order={2} size="h3" mt="sm">
        {section.title}
      </Title>
      <Text size="sm" fw={600}>
        {formatNumber(publishedCount)} published
      </Text>
      <Text size="sm" c="dimmed">
        {draftCount === 0 ? 'No drafts' : formatCount(draftCount, 'draft')}
      </Text>
    </Paper>
  );
}

export function OverviewPage(): ReactNode {
  const overview = useOverview();
  const { data } = overview;

  return (
    <Stack>
      <DocumentTitle title="Overview" />
      <div className={classes.hero}>
        <Overline c="inherit">Overview</Overline>
        <Title mt={4}>
          What will you <em>teach</em> today?
        </Title>
        <Group gap="xs" mt="lg">
          {SHORTCUTS.map(({ path, label, icon: Icon }) => (
            <Button
              key={path}
              component={Link}
              to={path}
              className={classes.shortcut}
              leftSection={<Icon size={18} aria-hidden />}
            >
              {label}
            </Button>
          ))}
        </Group>
      </div>
      {data === undefined && overview.isError ? (
        <LoadError query={overview} />
      ) : (
        <>
          <div className={classes.counts}>
            {Object.values(SECTIONS).map((section) =>
              data ? (
                <SectionCount key={section.path} section={section} counts={data.counts} />
              ) : (
                <Skeleton key={section.path} h={150} />
              ),
            )}
          </div>
          <SimpleGrid cols={{ base: 1, lg: 2 }}>
            {data ? <RecentEditsCard edits={data.recentEdits} /> : <Skeleton h={320} />}
            <GapsCard />
          </SimpleGrid>
        </>
      )}
    </Stack>
  );
}
