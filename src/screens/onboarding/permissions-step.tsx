import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/button';
import type { IconName } from '../../components/ui/icon';
import { ListGroup, ListRow } from '../../components/ui/list';
import { Tag } from '../../components/ui/tag';
import { usePermission, type PermissionName } from '../../state/permissions';

interface PermissionRowProps {
  name: PermissionName;
  icon: IconName;
  title: string;
  purpose: string;
  /** What the member can do after declining. */
  alternative: string;
}

export function PermissionsStep(): ReactNode {
  return (
    <ListGroup>
      <PermissionRow
        name="camera"
        icon="camera-outline"
        title="Camera"
        purpose="For your scan and daily skin check"
        alternative="You can use gallery photos instead"
      />
      <PermissionRow
        name="location"
        icon="location-outline"
        title="Location"
        purpose="Approximate, for the UV index where you are"
        alternative="You can choose a city instead"
      />
      <PermissionRow
        name="notifications"
        icon="notifications-outline"
        title="Notifications"
        purpose="Gentle reminders, at times you choose"
        alternative="Reminders will show in the app instead"
      />
    </ListGroup>
  );
}

function PermissionRow({ name, icon, title, purpose, alternative }: PermissionRowProps): ReactNode {
  const { status, requestPermission } = usePermission(name);
  const [hasRequested, setHasRequested] = useState(false);
  const isBlocked = status === 'blocked';
  const requestButton = (
    <Button
      label={isBlocked ? 'Settings' : 'Set up'}
      accessibilityLabel={isBlocked ? `Settings for ${name}` : `Set up ${name}`}
      variant="secondary"
      isCompact
      onPress={() => void requestPermission().then(() => setHasRequested(true))}
    />
  );
  return (
    <ListRow
      icon={icon}
      title={title}
      detail={isBlocked || (hasRequested && status === 'denied') ? alternative : purpose}
      accessory={status === 'granted' ? <Tag label="On" tone="success" icon="checkmark" /> : requestButton}
    />
  );
}
