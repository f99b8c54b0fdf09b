import { Box, Skeleton, Stack } from '@mantine/core';
import { listCoverageGaps, type CoverageCell, type CoverageRow } from '@tonelle/engine/admin/coverage';
import { formatCount, formatNumber } from '@tonelle/engine/text/format-number';
import type { ReactNode } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Link } from 'react-router';
import { useCoverage } from '../../api/content';
import { Overline } from '../../components/overline';
import { PageHeader } from '../../components/page-header';
import { LoadError } from '../../components/state-message';
import { TitledCard } from '../../components/titled-card';
import { Tag } from '../../components/tones';
import { getNewItemLink } from './cell-links';
import classes from './coverage.module.css';

/** A cell reaches its deepest tint at this count. */
const FULL_TINT_COUNT = 12;

function CountCell({ row, cell }: { row: CoverageRow; cell: CoverageCell }): ReactNode {
  if (cell.count === 0) {
    return (
      <Link
        {...getNewItemLink(cell)}
        className={classes.gap}
        aria-label={`None for ${row.label}, ${cell.label}. Add one`}
      >
        <IoAdd size={16} aria-hidden />
        None
      </Link>
    );
  }
  return (
    <Box className={classes.count} style={{ '--fill': Math.min(cell.count / FULL_TINT_COUNT, 1) }}>
      {formatNumber(cell.count)}
    </Box>
  );
}

function CoverageTable({ title, rows }: { title: string; rows: CoverageRow[] }): ReactNode {
  const gapCount = listCoverageGaps(rows).length;
  const columns = rows[0]?.cells ?? [];
  const kinds = [...new Set(columns.map((column) => column.kind))];
  const tag =
    gapCount === 0 ? (
      <Tag tone="success">All covered</Tag>
    ) : (
      <Tag tone="warning">{formatCount(gapCount, 'gap')}</Tag>
    );

  return (
    <TitledCard title={title} accessory={tag}>
      <div className={classes.scroller} tabIndex={0}>
        <table className={classes.table} aria-label={title}>
          <thead>
            <tr>
              <td rowSpan={2} />
              {kinds.map((kind) => (
                <th
                  key={kind}
                  scope="colgroup"
                  colSpan={columns.filter((column) => column.kind === kind).length}
                >
                  <Overline>{kind}</Overline>
                </th>
              ))}
            </tr>
            <tr>
              {columns.map(({ label }) => (
                <th key={label} scope="col">
                  {label}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map((row) => (
              <tr key={row.id}>
                <th scope="row">{row.label}</th>
                {row.cells.map((cell) => (
                  <td key={cell.label}>
                    <CountCell row={row} cell={cell} />
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </TitledCard>
  );
}

export function CoveragePage(): ReactNode {
  const coverage = useCoverage();

  return (
    <>
      <PageHeader
        overline="Something for everyone"
        title="Coverage"
        description="How much published content reaches each kind of member. Choose a gap to fill it."
      />
      {coverage.isPending && <Skeleton h={560} />}
      {coverage.isLoadingError && <LoadError query={coverage} />}
      {coverage.data && (
        <Stack>
          <CoverageTable title="By archetype" rows={coverage.data.archetypes} />
          <CoverageTable title="By face shape" rows={coverage.data.faceShapes} />
          <CoverageTable title="By skin type" rows={coverage.data.skinTypes} />
          <CoverageTable title="By undertone" rows={coverage.data.undertones} />
        </Stack>
      )}
    </>
  );
}
