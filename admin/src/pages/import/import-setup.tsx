import { Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { importOptionsSchema, type ImportReport } from '@tonelle/engine/admin/csv/import-api';
import { formatCount, formatNumber } from '@tonelle/engine/text/format-number';
import { useId, type ReactNode } from 'react';
import { useContentMutation } from '../../api/content';
import { importProducts, previewImport } from '../../api/product-csv';
import { describeError, hasStatus } from '../../api/request';
import { LeaveGuard } from '../../components/leave-guard';
import { LoadError, StateMessage } from '../../components/state-message';
import { TitledCard } from '../../components/titled-card';
import { Notice } from '../../components/tones';
import { FormLayout } from '../forms/form-layout';
import { ColumnsCard } from './columns-card';
import { DefaultsCard } from './defaults-card';
import { RejectedRows, SampleRows } from './import-rows';

const PREVIEW_DELAY_MS = 300;

function Counts({ report: { counts, rejectedRows } }: { report: ImportReport }): ReactNode {
  const lines = [
    { label: 'New drafts', count: counts.create },
    { label: 'Updated', count: counts.update },
    { label: 'Already here', count: counts.keep },
    { label: 'Skipped, with a problem', count: rejectedRows.length, color: 'var(--danger)' },
  ];
  return (
    <Stack component="dl" gap="xs" m={0}>
      {lines.map(({ label, count, color }) => (
        <Group key={label} justify="space-between" c={count === 0 ? 'dimmed' : color}>
          <Text component="dt">{label}</Text>
          <Text component="dd" fw={600} size="xl">
            {formatNumber(count)}
          </Text>
        </Group>
      ))}
    </Stack>
  );
}

interface ImportSetupProps {
  fileName: string;
  csv: string;
  onCancel: () => void;
  onImported: (report: ImportReport) => void;
}

/** The options of an import, with a preview that follows them. */
export function ImportSetup({ fileName, csv, onCancel, onImported }: ImportSetupProps): ReactNode {
  const fileId = useId();
  const form = useForm({
    initialValues: importOptionsSchema.parse({}),
    validate: schemaResolver(importOptionsSchema, { sync: true }),
    validateInputOnChange: true,
  });
  const [options] = useDebouncedValue(form.values, PREVIEW_DELAY_MS);
  const preview = useQuery({
    queryKey: ['import-preview', fileId, options],
    queryFn: () => previewImport({ csv, options }),
    enabled: importOptionsSchema.safeParse(options).success,
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  const importMutation = useContentMutation(() => importProducts({ csv, options }));

  if (hasStatus(preview.error, 413, 422)) {
    return (
      <StateMessage title="We can’t read this file" message={describeError(preview.error)}>
        {options.headerRowNumber !== null && (
          <Button variant="light" onClick={() => form.setFieldValue('headerRowNumber', null)}>
            Find the headings for me
          </Button>
        )}
        <Button onClick={onCancel}>Choose another file</Button>
      </StateMessage>
    );
  }
  if (preview.isLoadingError) return <LoadError query={preview} />;
  if (preview.isPending) {
    return (
      <FormLayout aside={<Skeleton h={340} />}>
        <Skeleton h={520} role="status" aria-label="Reading the file" />
      </FormLayout>
    );
  }

  const report = preview.data;
  const isCurrent = options === form.values && !preview.isPlaceholderData;
  const changeCount = report.counts.create + report.counts.update;
  const needsName = !report.mapping.includes('name') && !report.mapping.includes('id');
  const needsCategory =
    !report.mapping.includes('category') &&
    options.defaults.category === null &&
    report.sampleRows.length === 0;
  const isIncomplete = needsName || needsCategory;
  const mayRevertEdits =
    report.counts.update > 0 && report.mapping.includes('id') && !report.mapping.includes('version');

  const summary = (
    <TitledCard title="What will happen" description={fileName}>
      {isIncomplete ? (
        <Notice tone="warning">
          {needsName
            ? 'Choose the column that holds each product’s name.'
            : 'This file has no category column. Choose one for all of it under “Fill in the gaps”.'}
        </Notice>
      ) : (
        <Counts report={report} />
      )}
      {mayRevertEdits && (
        <Notice tone="warning">
          This export has no “Tonelle version” column, so it will also undo any edits made since it was
          exported. Check the preview, or start from a new export.
        </Notice>
      )}
      {importMutation.isError && <Notice tone="danger">{describeError(importMutation.error)}</Notice>}
      <Stack gap="xs">
        <Button
          size="lg"
          disabled={!isCurrent || changeCount === 0}
          loading={importMutation.isPending || preview.isFetching}
          onClick={() => importMutation.mutate(undefined, { onSuccess: onImported })}
        >
          {changeCount === 0 ? 'Nothing to import' : `Import ${formatCount(changeCount, 'product')}`}
        </Button>
        <Button variant="subtle" disabled={importMutation.isPending} onClick={onCancel}>
          Choose another file
        </Button>
      </Stack>
    </TitledCard>
  );

  return (
    <FormLayout aside={summary}>
      <ColumnsCard form={form} report={report} />
      <DefaultsCard form={form} hasPrices={report.mapping.includes('price')} />
      {!isIncomplete && <RejectedRows key={preview.dataUpdatedAt} rows={report.rejectedRows} />}
      <SampleRows report={report} />
      <LeaveGuard hasUnsavedChanges={form.isDirty()} />
    </FormLayout>
  );
}
