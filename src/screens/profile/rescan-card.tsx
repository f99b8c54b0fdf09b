import { formatLocalDate, formatRelativeDate } from '@tonelle/engine/dates/format';
import type { LocalDate } from '@tonelle/engine/dates/local-date';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { ProgressBar } from '../../components/ui/progress';
import { Text } from '../../components/ui/text';
import { usePalette } from '../../components/ui/theme';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../state/clock';
import { useRescanSchedule } from './use-rescan-schedule';

export function RescanCard({ scanDate }: { scanDate: LocalDate }): ReactNode {
  const palette = usePalette();
  const today = useToday();
  const { date, isDue, elapsedFraction } = useRescanSchedule(scanDate);
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="label">
          {isDue ? 'Time for a fresh scan' : `Next scan on ${formatLocalDate(date)}`}
        </Text>
        <Text variant="small" color="secondaryText">
          Skin shifts with the seasons, and a rescan keeps your advice current.
        </Text>
      </View>
      <View style={styles.progress}>
        <ProgressBar fraction={elapsedFraction} color={palette.accent} height={6} />
        <Text variant="caption" color="secondaryText">
          Last scan: {formatRelativeDate(scanDate, today)}
        </Text>
      </View>
      <Button
        label="Rescan"
        icon="scan-outline"
        variant={isDue ? 'primary' : 'secondary'}
        onPress={() => router.push('/scan')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md }, progress: { gap: SPACE.xs } });
