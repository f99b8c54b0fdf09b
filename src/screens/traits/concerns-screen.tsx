import { isMinor } from '@tonelle/engine/members/age-rules';
import { findSeverity } from '@tonelle/engine/profile/concerns';
import { CONCERN_LABELS } from '@tonelle/engine/schemas/labels';
import { CONCERN_TYPES } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { NavigationHeader, PageTitle } from '../../components/ui/headers';
import { RowDecoration } from '../../components/ui/large-text';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { showToast } from '../../components/ui/toast';
import { SPACE } from '../../constants/tokens';
import { useCorrections } from '../../state/corrections';
import { useProfile, useTraits } from '../../state/member';
import { CONCERN_TEXT } from './concern-text';
import { ConcernThumbnail } from './concern-thumbnail';
import { DermatologistNotice } from './dermatologist-notice';
import { ScanRequiredScreen } from './scan-required-screen';
import { SeverityPicker } from './severity-picker';

const TITLE = 'Skin concerns';

export function ConcernsScreen(): ReactNode {
  const traits = useTraits();
  const { ageBand } = useProfile();
  const { overrides, setConcern, replaceConcerns } = useCorrections();
  if (traits === null) return <ScanRequiredScreen title={TITLE} />;

  function resetConcerns(): void {
    replaceConcerns(undefined);
    showToast('Back to what your scan found', {
      label: 'Undo',
      onPress: () => replaceConcerns(overrides.concerns),
    });
  }

  return (
    <Screen header={<NavigationHeader title={TITLE} />}>
      <PageTitle title="What do you notice?" />
      <Text color="secondaryText">
        A photo shows one moment in one light. Adjust anything it missed or overstated. Your changes hold
        until your next scan.
      </Text>
      {CONCERN_TYPES.filter((type) => type !== 'fine_lines' || !isMinor(ageBand)).map((type) => (
        <Card key={type} style={styles.card}>
          <View style={styles.heading}>
            <RowDecoration>
              <ConcernThumbnail type={type} />
            </RowDecoration>
            <View style={styles.text}>
              <Text variant="label">{CONCERN_LABELS[type]}</Text>
              <Text variant="small" color="secondaryText">
                {CONCERN_TEXT[type].sign}
              </Text>
            </View>
          </View>
          <SeverityPicker
            label={CONCERN_LABELS[type]}
            severity={findSeverity(traits.concerns, type)}
            onChange={(severity) => setConcern(traits, type, severity)}
          />
          <DermatologistNotice concerns={traits.concerns.filter((concern) => concern.type === type)} />
        </Card>
      ))}
      {overrides.concerns?.scanId === traits.scan.id && (
        <Button label="Reset to my scan" icon="refresh-outline" variant="secondary" onPress={resetConcerns} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
