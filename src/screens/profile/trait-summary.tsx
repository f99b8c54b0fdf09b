import { formatLocalDate } from '@tonelle/engine/dates/format';
import type { Traits } from '@tonelle/engine/members/traits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { Card } from '../../components/ui/card';
import { useScaledWidth } from '../../components/ui/large-text';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { NARROW_SCREEN_WIDTH, SPACE } from '../../constants/tokens';
import { getTraitLabel } from '../traits/trait-options';
import { TRAIT_TITLES } from '../traits/trait-text';
import { useRescanSchedule } from './use-rescan-schedule';

const SUMMARY_TRAIT_NAMES = ['faceShape', 'undertone', 'skinType', 'eyeShape', 'contrast'] as const;
/** In points divided by the font scale. */
const MIN_TWO_COLUMN_WIDTH = 250;

/** The third column holds the longest values: "Combination" and a date. */
function getColumnWidths(scaledWidth: number): DimensionValue[] {
  if (scaledWidth >= NARROW_SCREEN_WIDTH) return ['32%', '30%', '37%'];
  return scaledWidth >= MIN_TWO_COLUMN_WIDTH ? ['50%', '50%'] : ['100%'];
}

export function TraitSummary({ traits }: { traits: Traits }): ReactNode {
  const rescan = useRescanSchedule(traits.scanDate);
  const columnWidths = getColumnWidths(useScaledWidth());
  const cells = [
    ...SUMMARY_TRAIT_NAMES.map((name) => ({
      title: TRAIT_TITLES[name],
      value: getTraitLabel(name, traits[name], []),
      path: `/trait/${name}`,
    })),
    { title: 'Next scan', value: rescan.isDue ? 'Due now' : formatLocalDate(rescan.date), path: '/scans' },
  ];
  return (
    <Card style={styles.card}>
      {cells.map(({ title, value, path }, index) => (
        <Touchable
          key={title}
          label={`${title}, ${value}`}
          onPress={() => router.push(path)}
          style={[styles.cell, { width: columnWidths[index % columnWidths.length] }]}
        >
          <Text variant="caption" color="secondaryText">
            {title}
          </Text>
          <Text variant="label">{value}</Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACE.sm, paddingRight: SPACE.xs },
  cell: { paddingVertical: SPACE.sm },
});
