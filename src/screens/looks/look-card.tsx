import { LIGHT_PALETTE } from '@tonelle/engine/design/palette';
import { composeChart, type BareChart } from '@tonelle/engine/face-chart/face-chart';
import { generateLook } from '@tonelle/engine/looks/generate-look';
import type { Wearer } from '@tonelle/engine/looks/wearer';
import { LOOK_CATEGORY_LABELS } from '@tonelle/engine/schemas/labels';
import type { LookTemplate, LookZone } from '@tonelle/engine/schemas/look-template';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartBackdrop } from '../../components/face-chart/chart-backdrop';
import { SceneView } from '../../components/face-chart/scene-view';
import { PressableCard } from '../../components/ui/card';
import { Text } from '../../components/ui/text';
import { RADIUS, SPACE } from '../../constants/tokens';
import { FavoriteButton } from './favorite-button';

/** Half of the gap between two cards. */
export const CARD_MARGIN = SPACE.md / 2;
const CHART_VIEW_BOX = { x: -160, y: -158, width: 320, height: 364 };
/** The zones whose shades tell one look from another. */
const KEY_ZONES: readonly LookZone[] = ['contour', 'blush', 'highlight', 'lids', 'crease', 'liner', 'lips'];
const KEY_SHADE_COUNT = 3;

interface LookCardProps {
  template: LookTemplate;
  wearer: Wearer;
  chart: BareChart;
}

export const LookCard = memo(function LookCard({ template, wearer, chart }: LookCardProps): ReactNode {
  const { steps, layers, backdropHex } = generateLook(template, wearer);
  const keySteps = steps.filter(({ zone }) => KEY_ZONES.includes(zone)).slice(-KEY_SHADE_COUNT);
  const category = LOOK_CATEGORY_LABELS[template.category];
  return (
    <View style={styles.cell}>
      <PressableCard
        label={`${template.title}, ${category}, ${template.durationMin} min`}
        onPress={() => router.navigate(`/look/${template.id}`)}
        style={styles.card}
      >
        <View aria-hidden style={styles.chart}>
          <ChartBackdrop hex={backdropHex} />
          <SceneView scene={composeChart(chart, { layers, viewBox: CHART_VIEW_BOX })} fit="cover" />
          <View style={styles.shades}>
            {keySteps.map(({ shade }, index) => (
              <View key={index} style={[styles.shade, { backgroundColor: shade.hex }]} />
            ))}
          </View>
        </View>
        <View style={styles.caption}>
          <Text variant="subheading" numberOfLines={2}>
            {template.title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {category} · {template.durationMin}&nbsp;min
          </Text>
        </View>
      </PressableCard>
      <View style={styles.favorite}>
        <FavoriteButton template={template} size={30} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, padding: CARD_MARGIN },
  card: { flexGrow: 1, padding: 0 },
  chart: {
    aspectRatio: CHART_VIEW_BOX.width / CHART_VIEW_BOX.height,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  shades: { position: 'absolute', left: SPACE.sm, bottom: SPACE.sm },
  shade: {
    width: 18,
    height: 18,
    marginTop: -SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: LIGHT_PALETTE.card,
  },
  caption: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  favorite: { position: 'absolute', top: CARD_MARGIN, right: CARD_MARGIN },
});
