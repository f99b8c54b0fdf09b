import { Box, Group, Stack, Text } from '@mantine/core';
import type { ImportReport, PlannedRow, RejectedRow } from '@tonelle/engine/admin/csv/import-api';
import { IMPORT_FIELD_LABELS } from '@tonelle/engine/admin/csv/import-fields';
import { formatCount, formatNumber } from '@tonelle/engine/text/format-number';
import { useState, type ReactNode } from 'react';
import { ItemSummary } from '../../components/item-summary';
import { Overline } from '../../components/overline';
import { Pager } from '../../components/pager';
import { TitledCard } from '../../components/titled-card';
import { Tag } from '../../components/tones';

const REJECTED_ROWS_PER_PAGE = 8;

const ACTION_TITLES: [PlannedRow['action'], string][] = [
  ['create', 'New drafts'],
  ['update', 'Updated'],
  ['keep', 'Already here'],
];

export function RejectedRows({ rows }: { rows: RejectedRow[] }): ReactNode {
  const [page, setPage] = useState(1);
  if (rows.length === 0) return null;

  return (
    <TitledCard
      title="Skipped rows"
      description="Fix them in your spreadsheet and import the file again. Nothing will be added twice."
      accessory={<Tag tone="danger">{formatCount(rows.length, 'row')}</Tag>}
    >
      <div>
        <Stack component="ul" gap="sm" m={0} p={0}>
          {rows.slice((page - 1) * REJECTED_ROWS_PER_PAGE, page * REJECTED_ROWS_PER_PAGE).map((row) => (
            <Group component="li" key={row.rowNumber} wrap="nowrap" align="baseline" gap="sm">
              <Text size="sm" c="dimmed" w={72} flex="none">
                Row {row.rowNumber}
              </Text>
              <Box miw={0}>
                <Text fw={600} truncate>
                  {row.name}
                </Text>
                {row.messages.map((message) => (
                  <Text key={message} size="sm" c="var(--danger)">
                    {message}
                  </Text>
                ))}
              </Box>
            </Group>
          ))}
        </Stack>
        <Pager page={page} pageCount={Math.ceil(rows.length / REJECTED_ROWS_PER_PAGE)} onChange={setPage} />
      </div>
    </TitledCard>
  );
}

function SampleGroup({
  title,
  rows,
  totalCount,
}: {
  title: string;
  rows: PlannedRow[];
  totalCount: number;
}): ReactNode {
  return (
    <Stack gap="sm">
      <Overline>{title}</Overline>
      {rows.map(({ rowNumber, product, changedFields }) => (
        <Group key={rowNumber} wrap="nowrap" gap="sm">
          <ItemSummary item={product} />
          <Text size="xs" c="dimmed" ta="right" maw="30%">
            Row {rowNumber}
            <br />
            {changedFields.map((field) => IMPORT_FIELD_LABELS[field]).join(', ')}
          </Text>
        </Group>
      ))}
      {totalCount > rows.length && (
        <Text size="sm" c="dimmed">
          And {formatNumber(totalCount - rows.length)} more
        </Text>
      )}
    </Stack>
  );
}

export function SampleRows({ report: { sampleRows, counts } }: { report: ImportReport }): ReactNode {
  if (sampleRows.length === 0) return null;
  return (
    <TitledCard title="Preview">
      {ACTION_TITLES.filter(([action]) => counts[action] > 0).map(([action, title]) => (
        <SampleGroup
          key={action}
          title={title}
          rows={sampleRows.filter((row) => row.action === action)}
          totalCount={counts[action]}
        />
      ))}
    </TitledCard>
  );
}
