import { Box, Group, Select, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import {
  HEADER_SEARCH_ROW_COUNT,
  type ImportOptions,
  type ImportReport,
} from '@tonelle/engine/admin/csv/import-api';
import { IMPORT_FIELD_LABELS, IMPORT_FIELDS } from '@tonelle/engine/admin/csv/import-fields';
import type { ReactNode } from 'react';
import { IoArrowForward } from 'react-icons/io5';
import { TitledCard } from '../../components/titled-card';
import { joinDetails, toOptions } from '../../format';

const HEADER_ROW_OPTIONS = Array.from({ length: HEADER_SEARCH_ROW_COUNT }, (_, index) => ({
  value: String(index + 1),
  label: `Headings in row ${index + 1}`,
}));

export function ColumnsCard({
  form,
  report,
}: {
  form: UseFormReturnType<ImportOptions>;
  report: ImportReport;
}): ReactNode {
  const mapping = form.values.mapping ?? report.mapping;

  /** A field has one column, so mapping it here takes it from any other. */
  function mapColumn(columnIndex: number, value: string | null): void {
    const field = IMPORT_FIELDS.find((candidate) => candidate === value) ?? null;
    const nextMapping = mapping.map((otherField) => (otherField === field ? null : otherField));
    nextMapping[columnIndex] = field;
    form.setFieldValue('mapping', nextMapping);
  }

  const headerRowSelect = (
    <Select
      aria-label="Heading row"
      w={210}
      allowDeselect={false}
      data={HEADER_ROW_OPTIONS}
      value={String(form.values.headerRowNumber ?? report.headerRowNumber)}
      onChange={(value) => form.setValues({ headerRowNumber: Number(value), mapping: null })}
    />
  );
  return (
    <TitledCard title="Match the columns" accessory={headerRowSelect}>
      <Stack gap="sm">
        {report.columns.map(({ header, samples }, columnIndex) => {
          if (header === '' && samples.length === 0) return null;
          const name = header || `Column ${columnIndex + 1}`;
          return (
            <Group key={columnIndex} wrap="nowrap" gap="sm">
              <Box flex={1} miw={0}>
                <Text fw={600} truncate>
                  {name}
                </Text>
                <Text size="sm" c="dimmed" truncate>
                  {joinDetails(samples) || 'Empty'}
                </Text>
              </Box>
              <IoArrowForward size={16} color="var(--outline)" aria-hidden />
              <Select
                aria-label={`Use ${name} as`}
                placeholder="Don’t import"
                w={{ base: 150, xs: 210 }}
                clearable
                data={toOptions(IMPORT_FIELD_LABELS)}
                value={mapping[columnIndex] ?? null}
                onChange={(value) => mapColumn(columnIndex, value)}
              />
            </Group>
          );
        })}
      </Stack>
    </TitledCard>
  );
}
