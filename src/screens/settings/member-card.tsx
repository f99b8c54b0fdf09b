import { getMemberFace } from '@tonelle/engine/face-chart/face-chart';
import { AGE_BAND_LABELS, SKILL_LEVEL_LABELS } from '@tonelle/engine/schemas/labels';
import { formatCount } from '@tonelle/engine/text/format-number';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartBackdrop } from '../../components/face-chart/chart-backdrop';
import { FaceChart } from '../../components/face-chart/face-chart';
import { Icon } from '../../components/ui/icon';
import { MediaCard } from '../../components/ui/media-card';
import { useProfile, useTraits } from '../../state/member';

export function MemberCard(): ReactNode {
  const { firstName, ageBand, skillLevel, goals } = useProfile();
  const traits = useTraits();
  const portrait = (
    <View style={styles.portrait}>
      {traits ? (
        <>
          <ChartBackdrop />
          <FaceChart face={getMemberFace(traits)} style={styles.chart} />
        </>
      ) : (
        <Icon name="person-outline" size={26} color="brand" />
      )}
    </View>
  );
  return (
    <MediaCard
      thumbnail={portrait}
      overline="About you"
      title={firstName || 'Your answers'}
      detail={`${AGE_BAND_LABELS[ageBand]} · ${SKILL_LEVEL_LABELS[skillLevel]} · ${formatCount(goals.length, 'goal')}`}
      onPress={() => router.push('/settings/about-you')}
    />
  );
}

const styles = StyleSheet.create({
  portrait: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  chart: { width: '100%' },
});
