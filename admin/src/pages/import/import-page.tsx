import { Box, Button, Group, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  type ImportReport,
} from '@tonelle/engine/admin/csv/import-api';
import { formatCount, formatNumber } from '@tonelle/engine/text/format-number';
import { useState, type ReactNode } from 'react';
import { IoDocumentTextOutline, IoEyeOffOutline, IoGitCompareOutline, IoSyncOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { readCsvFile } from '../../api/product-csv';
import { describeError } from '../../api/request';
import { FileDrop } from '../../components/file-drop';
import { IconTile } from '../../components/icon-tile';
import { PageHeader } from '../../components/page-header';
import { StateMessage } from '../../components/state-message';
import { Notice } from '../../components/tones';
import { joinDetails } from '../../format';
import { ImportSetup } from './import-setup';
import { RejectedRows } from './import-rows';

const EXPLANATIONS = [
  {
    icon: IoGitCompareOutline,
    title: 'Any columns',
    text: 'We match your headings and show a preview first. A name and a category are enough.',
  },
  {
    icon: IoEyeOffOutline,
    title: 'Drafts first',
    text: 'New products stay hidden from members until you publish them.',
  },
  {
    icon: IoSyncOutline,
    title: 'Safe to repeat',
    text: 'The same brand, name and shade updates a product instead of adding it twice.',
  },
];

function FileStep({ error, onFile }: { error: Error | null; onFile: (file: File) => void }): ReactNode {
  return (
    <Stack>
      <Paper p="md">
        <FileDrop
          label="Choose a CSV file, or drop it here"
          hint={`Up to ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows and ${MAX_IMPORT_MEGABYTES} MB`}
          icon={IoDocumentTextOutline}
          accept=".csv,.tsv,.txt,text/csv"
          minHeight={260}
          onFiles={(files) => files.forEach((file) => onFile(file))}
        />
      </Paper>
      {error && <Notice tone="danger">{describeError(error)}</Notice>}
      <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="lg" p="xs">
        {EXPLANATIONS.map(({ icon, title, text }) => (
          <Group key={title} wrap="nowrap" align="flex-start" gap="sm">
            <IconTile icon={icon} />
            <Box>
              <Text fw={600}>{title}</Text>
              <Text size="sm" c="dimmed">
                {text}
              </Text>
            </Box>
          </Group>
        ))}
      </SimpleGrid>
    </Stack>
  );
}

function DoneStep({
  report: { counts, rejectedRows },
  onRestart,
}: {
  report: ImportReport;
  onRestart: () => void;
}): ReactNode {
  return (
    <>
      <StateMessage
        title="Your products are in"
        message={joinDetails([
          counts.create > 0 ? `${formatCount(counts.create, 'draft')} added` : null,
          counts.update > 0 ? `${formatCount(counts.update, 'product')} updated` : null,
        ])}
      >
        <Button variant="light" onClick={onRestart}>
          Import another file
        </Button>
        <Button component={Link} to={counts.create > 0 ? '/products?status=draft' : '/products'}>
          {counts.create > 0 ? 'Review and publish' : 'See products'}
        </Button>
      </StateMessage>
      <RejectedRows rows={rejectedRows} />
    </>
  );
}

export function ImportPage(): ReactNode {
  const readMutation = useMutation({ mutationFn: readCsvFile, gcTime: 0 });
  const [report, setReport] = useState<ImportReport | null>(null);

  function restartImport(): void {
    readMutation.reset();
    setReport(null);
  }

  function renderStep(): ReactNode {
    if (report !== null) return <DoneStep report={report} onRestart={restartImport} />;
    if (!readMutation.isSuccess) return <FileStep error={readMutation.error} onFile={readMutation.mutate} />;
    return (
      <ImportSetup
        fileName={readMutation.variables.name}
        csv={readMutation.data}
        onCancel={restartImport}
        onImported={setReport}
      />
    );
  }

  return (
    <>
      <PageHeader
        overline="Products"
        title="Import a range"
        description="Bring in a spreadsheet from a brand, or an export that you edited."
      />
      {renderStep()}
    </>
  );
}
