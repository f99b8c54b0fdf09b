import { Box, Button, Group, Paper, SimpleGrid, Skeleton, Stack, Text, Title } from '@mantine/core';
import type { Overview } from '@tonelle/engine/admin/api';
import { formatCount, formatNumber } from '@tonelle/engine/text/format-number';
import type { ReactNode } from 'react';
import { IoAdd, IoCloudUploadOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useContentPage, useOverview } from '../../api/content';
import { ContentArt } from '../../components/content-art';

import { Overline } from '../../components/overline';
import { DocumentTitle } from '../../components/page-header';
import { LoadError } from '../../components/state-message';
import { joinDetails } from '../../format';
import { getSection, SECTIONS, type Section } from '../../sections';
import { GapsCard, RecentEditsCard } from './activity-cards';
import classes from './overview.module.css';

const WIDE_CARD_PICTURE_COUNT = 5;

const SHORTCUTS = [
  { path: '/lessons/new', label: 'New lesson', icon: IoAdd },
  { path: '/looks/new', label: 'New look', icon: IoAdd },
  { path: '/products/import', label: 'Import products', icon: IoCloudUploadOutline },
];

function SectionCard({ section, counts }: { section: Section; counts: Overview['counts'] }): ReactNode {
  const { publishedCount = 0, draftCount = 0 } = counts.find((count) => getSection(count) === section) ?? {};
  const isWide = section === SECTIONS.looks;
  const newest = useContentPage(section.kind, {
    lessonKind: section.lessonKind,
    pageSize: isWide ? WIDE_CARD_PICTURE_COUNT : 1,
  });
  return (
    <Paper component={Link} to={section.path} className={classes.section} mod={{ wide: isWide }}>
      <div className={classes.pictures}>
        {newest.data?.records.map(({ item }) => (
          <div key={item.id}>
            <ContentArt item={item} />
          </div>
        ))}
      </div>
      <Box px="md" py="sm">
        <Title order={2} size="h3">
          {section.title}
        </Title>
        <Text size="sm" c="dimmed">
          {joinDetails([
            `${formatNumber(publishedCount)} published`,
            draftCount === 0 ? null : formatCount(draftCount, 'draft'),
          ])}
        </Text>
      </Box>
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
          <div className={classes.sections}>
            {Object.values(SECTIONS).map((section) =>
              data ? (
                <SectionCard key={section.path} section={section} counts={data.counts} />
              ) : (
                <Skeleton key={section.path} h={190} />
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
