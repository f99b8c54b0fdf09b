import { Anchor, Box, Skeleton, Text } from '@mantine/core';
import type { Overview } from '@tonelle/engine/admin/api';
import { listCoverageGaps, type CoverageCell, type CoverageRow } from '@tonelle/engine/admin/coverage';
import { formatCount } from '@tonelle/engine/text/format-number';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { Link, type LinkProps } from 'react-router';
import { useCoverage } from '../../api/content';
import { describeError } from '../../api/request';
import { IconTile } from '../../components/icon-tile';
import { TitledCard } from '../../components/titled-card';
import { Notice, StatusTag, Tag } from '../../components/tones';
import { formatDateTime, joinDetails } from '../../format';
import { getSection } from '../../sections';
import { getCellSection, getNewItemLink } from '../coverage/cell-links';
import classes from './overview.module.css';

const MAX_LISTED_GAP_COUNT = 6;

interface ActivityLinkProps extends Pick<LinkProps, 'to' | 'state'> {
  icon: IconType;
  title: string;
  details: string;
  tag: ReactNode;
}

function ActivityLink({ icon, title, details, tag, ...linkProps }: ActivityLinkProps): ReactNode {
  return (
    <Link {...linkProps} className={classes.activity}>
      <IconTile icon={icon} />
      <Box flex={1} miw={0}>
        <Text fw={600} truncate>
          {title}
        </Text>
        <Text size="sm" c="dimmed" truncate>
          {details}
        </Text>
      </Box>
      {tag}
    </Link>
  );
}

export function RecentEditsCard({ edits }: { edits: Overview['recentEdits'] }): ReactNode {
  return (
    <TitledCard title="Recently edited">
      {edits.length === 0 ? (
        <Notice tone="brand">
          Nothing has been edited yet. Open any starter lesson or look and make it your own.
        </Notice>
      ) : (
        <div>
          {edits.map((edit) => (
            <ActivityLink
              key={`${edit.kind}/${edit.id}`}
              to={`${getSection(edit).path}/${edit.id}`}
              icon={getSection(edit).icon}
              title={edit.title}
              details={joinDetails([formatDateTime(edit.updatedAt), edit.updatedBy])}
              tag={<StatusTag isPublished={edit.published} />}
            />
          ))}
        </div>
      )}
    </TitledCard>
  );
}

function appendToLabels(rows: CoverageRow[], noun: string): CoverageRow[] {
  return rows.map((row) => ({ ...row, label: `${row.label} ${noun}` }));
}

function describeGap(cell: CoverageCell): string {
  const qualifier = 'category' in cell.preset || 'level' in cell.preset ? `${cell.label.toLowerCase()} ` : '';
  return `No ${qualifier}${getCellSection(cell).noun}s`;
}

export function GapsCard(): ReactNode {
  const { data: coverage, error, isPending } = useCoverage();
  if (isPending) return <Skeleton h={320} />;
  if (coverage === undefined) return <Notice tone="danger">{describeError(error)}</Notice>;

  const gaps = listCoverageGaps([
    ...coverage.archetypes,
    ...appendToLabels(coverage.faceShapes, 'faces'),
    ...appendToLabels(coverage.skinTypes, 'skin'),
    ...appendToLabels(coverage.undertones, 'undertones'),
  ]);
  const coverageLink = (
    <Anchor component={Link} to="/coverage" size="sm" fw={600}>
      {gaps.length === 0 ? 'See coverage' : `See ${formatCount(gaps.length, 'gap')}`}
    </Anchor>
  );
  return (
    <TitledCard title="Who’s missing out" accessory={coverageLink}>
      {gaps.length === 0 ? (
        <Notice tone="success">
          Nobody. Every archetype, face shape, skin type and undertone has something published.
        </Notice>
      ) : (
        <div>
          {gaps.slice(0, MAX_LISTED_GAP_COUNT).map(({ row, cell }) => (
            <ActivityLink
              key={`${row.id}/${cell.label}`}
              {...getNewItemLink(cell)}
              icon={getCellSection(cell).icon}
              title={row.label}
              details={describeGap(cell)}
              tag={<Tag tone="warning">Add one</Tag>}
            />
          ))}
        </div>
      )}
    </TitledCard>
  );
}
