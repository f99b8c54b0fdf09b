import { getMemberFace } from '@tonelle/engine/face-chart/face-chart';
import { createGuideTopic } from '@tonelle/engine/looks/face-guide';
import { suggestHairStyles } from '@tonelle/engine/looks/hair-suggestions';
import type { Traits } from '@tonelle/engine/members/traits';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartBackdrop } from '../../components/face-chart/chart-backdrop';
import { FaceChart } from '../../components/face-chart/face-chart';
import { PressableCard } from '../../components/ui/card';
import { Text } from '../../components/ui/text';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useWearer } from '../../state/looks';

const THUMBNAIL_SIZE = 42;
const CHEEK_VIEW_BOX = { x: -12, y: -44, width: 122, height: 122 };

function GuideLink({
  label,
  path,
  children,
}: {
  label: string;
  path: string;
  children: ReactNode;
}): ReactNode {
  return (
    <PressableCard label={label} onPress={() => router.navigate(path)} style={styles.link}>
      <View style={styles.thumbnail}>
        <ChartBackdrop />
        {children}
      </View>
      <Text variant="smallLabel">{label}</Text>
    </PressableCard>
  );
}

export function GuideLinks({ traits }: { traits: Traits }): ReactNode {
  const wearer = useWearer(traits);
  const face = getMemberFace(traits);
  const layers = useMemo(
    () => [...createGuideTopic('blush', wearer).layers, ...createGuideTopic('liner', wearer).layers],
    [wearer],
  );
  const hairStyle = suggestHairStyles(traits.faceShape, [])[0]?.styleId ?? face.hairStyle;
  return (
    <View style={styles.row}>
      <GuideLink label="Face guide" path="/face-guide">
        <FaceChart face={face} layers={layers} viewBox={CHEEK_VIEW_BOX} style={styles.chart} />
      </GuideLink>
      <GuideLink label="Hairstyles" path="/hairstyles">
        <FaceChart face={{ ...face, hairStyle }} style={styles.chart} />
      </GuideLink>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  link: {
    flexGrow: 1,
    minWidth: '47%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: 6,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.md - 1,
    overflow: 'hidden',
  },
  chart: { width: THUMBNAIL_SIZE },
});
