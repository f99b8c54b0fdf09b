import { formatFileSize } from '@tonelle/engine/learn/format';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/button';
import { ListRow } from '../../components/ui/list';
import { useDataExport } from '../../state/account';

export function ExportRow(): ReactNode {
  const { downloadedBytes, startExport, cancelExport } = useDataExport();
  if (downloadedBytes === null) {
    return (
      <ListRow
        icon="share-outline"
        title="Export my data"
        detail="Records and photos in one ZIP"
        onPress={startExport}
      />
    );
  }
  return (
    <ListRow
      icon="hourglass-outline"
      title="Preparing your export"
      detail={downloadedBytes > 0 ? `${formatFileSize(downloadedBytes)} so far` : 'Starting'}
      accessory={<Button label="Cancel" variant="secondary" isCompact onPress={cancelExport} />}
    />
  );
}
