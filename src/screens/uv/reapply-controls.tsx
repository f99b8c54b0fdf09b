import { formatTime } from '@tonelle/engine/dates/format';
import { toLocalDate } from '@tonelle/engine/dates/local-date';
import { listReapplyTimes } from '@tonelle/engine/uv/hourly-curve';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/button';
import { ListGroup, SwitchRow } from '../../components/ui/list';
import { Notice } from '../../components/ui/notice';
import { Text } from '../../components/ui/text';
import { usePermission } from '../../state/permissions';
import { useReapplyReminder } from '../../state/uv';
import type { ReadingView } from './uv-text';

interface ReapplyControlsProps {
  view: ReadingView;
  lastAppliedAt: Date | null;
  onApply: () => void;
}

/** The times here are the phone's, since that is the clock on which reminders arrive. */
export function ReapplyControls({ view, lastAppliedAt, onApply }: ReapplyControlsProps): ReactNode {
  const { reading, now, timeFormat } = view;
  const { isEnabled, setEnabled } = useReapplyReminder();
  const { status, requestPermission } = usePermission('notifications');
  const [nextTime] = listReapplyTimes(reading.hourly, lastAppliedAt, now);

  function handleToggle(enabled: boolean): void {
    setEnabled(enabled);
    if (enabled && (status === 'undetermined' || status === 'denied')) void requestPermission();
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Remind me to reapply"
          detail={
            isEnabled && nextTime
              ? `Every 2 hours · next at ${formatTime(nextTime, timeFormat)}`
              : 'Every 2 hours while UV is 3 or more'
          }
          isOn={isEnabled}
          onChange={handleToggle}
        />
      </ListGroup>
      {isEnabled && (status === 'denied' || status === 'blocked') && (
        <Notice
          icon="notifications-off-outline"
          message="Notifications are off, so you’ll see this reminder only when Tonelle is open."
          action={{ label: 'Turn on notifications', onPress: () => void requestPermission() }}
        />
      )}
      <Button label="I just applied sunscreen" variant="secondary" icon="checkmark" onPress={onApply} />
      {lastAppliedAt && toLocalDate(lastAppliedAt) === toLocalDate(now) && (
        <Text aria-live="polite" variant="small" color="secondaryText" align="center">
          Last applied at {formatTime(lastAppliedAt, timeFormat)}
        </Text>
      )}
    </>
  );
}
