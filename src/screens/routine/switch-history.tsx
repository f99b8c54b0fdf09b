import { formatRelativeDate } from '@tonelle/engine/dates/format';
import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import { listVisibleSwitches } from '@tonelle/engine/tracker/switch-context';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ui/confirm-dialog';
import { IconButton } from '../../components/ui/icon-button';
import { ListGroup, ListRow } from '../../components/ui/list';
import { useToday } from '../../state/clock';
import { useProfile } from '../../state/member';
import { useRecords, useRecordWriter } from '../../state/records';

/** The product switches of a step, newest first. One that was entered by mistake can be removed. */
export function SwitchHistory({ stepId }: { stepId: string }): ReactNode {
  const { ageBand } = useProfile();
  const today = useToday();
  const { deleteRecord } = useRecordWriter();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const switches = listVisibleSwitches(useRecords('productSwitches'), ageBand).filter(
    (productSwitch) => productSwitch.stepId === stepId,
  );
  if (switches.length === 0) return null;

  function handleConfirm(): void {
    if (selectedId !== null) void deleteRecord('productSwitches', selectedId);
    setSelectedId(null);
  }

  return (
    <>
      <ListGroup title="Product changes">
        {switches.map(({ id, newProduct, startedOn, targetMetric }) => (
          <ListRow
            key={id}
            title={newProduct.name}
            detail={`${formatRelativeDate(startedOn, today)} · for ${METRIC_LABELS[targetMetric].toLowerCase()}`}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                label={`Remove the change to ${newProduct.name}`}
                onPress={() => setSelectedId(id)}
              />
            }
          />
        ))}
      </ListGroup>
      <ConfirmDialog
        isVisible={selectedId !== null}
        title="Remove this change?"
        message="Its marker and verdict leave your tracker. The step and your skin checks stay as they are."
        confirmLabel="Remove"
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setSelectedId(null)}
      />
    </>
  );
}
