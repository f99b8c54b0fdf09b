import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NavigationHeader, PageTitle } from '../../components/ui/headers';
import { ListGroup, ListRow } from '../../components/ui/list';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { SyncStatus } from '../shared/sync-status';
import { ExportRow } from './export-row';
import { MemberCard } from './member-card';
import { DailyCareGroup, DisplayGroup } from './preference-groups';
import { SignOutRow } from './sign-out-row';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<NavigationHeader />}>
      <PageTitle title="Settings" />
      <SyncStatus />
      <MemberCard />
      <DailyCareGroup />
      <DisplayGroup />
      <ListGroup title="Your data">
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => router.push('/settings/privacy')}
        />
        <ExportRow />
      </ListGroup>
      <ListGroup title="Account">
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
      <ListGroup title="About">
        <ListRow icon="ribbon-outline" title="Credits" onPress={() => router.push('/settings/credits')} />
      </ListGroup>
      <Text variant="caption" color="secondaryText" align="center">
        Tonelle {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
