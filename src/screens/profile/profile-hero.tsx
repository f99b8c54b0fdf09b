import { getMemberFace } from '@tonelle/engine/face-chart/face-chart';
import { clampValue } from '@tonelle/engine/math/scalar';
import type { Traits } from '@tonelle/engine/members/traits';
import { getArchetypeName } from '@tonelle/engine/profile/archetype-name';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FaceChart } from '../../components/face-chart/face-chart';
import { ArchetypeName } from '../../components/palette/archetype-name';
import { Text } from '../../components/ui/text';
import { useIsDark } from '../../components/ui/theme';
import { NARROW_SCREEN_WIDTH, RADIUS, SCREEN_INSET, SPACE } from '../../constants/tokens';
import { SettingsButton } from './settings-button';

const CHART_WIDTH_RATIO = 0.5;
const MAX_CHART_WIDTH = 230;
const MAX_CHART_SHRINK_FACTOR = 1.4;
/** A longer word would break in the display size beside the chart. */
const MAX_DISPLAY_WORD_LENGTH = 7;

interface ProfileHeroProps {
  traits: Traits;
  archetypes: readonly Archetype[];
  gradient: readonly [string, string];
}

export function ProfileHero({ traits, archetypes, gradient }: ProfileHeroProps): ReactNode {
  const isDark = useIsDark();
  const { width, fontScale } = useWindowDimensions();
  // Larger text takes its room from the chart.
  const chartWidth = Math.min(
    MAX_CHART_WIDTH,
    (width * CHART_WIDTH_RATIO) / clampValue(fontScale, 1, MAX_CHART_SHRINK_FACTOR),
  );
  const name = getArchetypeName(archetypes, traits.archetypeId);
  const tagline = archetypes.find(({ id }) => id === traits.archetypeId)?.tagline;
  const isCompact =
    width < NARROW_SCREEN_WIDTH || name.split(' ').some((word) => word.length > MAX_DISPLAY_WORD_LENGTH);
  return (
    <LinearGradient colors={gradient} style={styles.hero}>
      <View style={styles.text}>
        <Text variant="overline" style={styles.muted}>
          Your colors
        </Text>
        <Text role="heading" aria-label={name} variant={isCompact ? 'title' : 'display'}>
          <ArchetypeName name={name} separator={'\n'} />
        </Text>
        <Text variant="small" style={styles.muted}>
          {tagline ? `${tagline}\n` : ''}
          {traits.archetypeId === traits.scan.archetypeId
            ? `Close to ${getArchetypeName(archetypes, traits.secondaryArchetypeId)}.`
            : 'Chosen by you.'}
        </Text>
      </View>
      <View style={[styles.portrait, { width: chartWidth }]}>
        <View style={[styles.arch, isDark && styles.darkArch]} />
        <FaceChart face={getMemberFace(traits)} style={styles.chart} />
      </View>
      <View style={styles.settings}>
        <SettingsButton />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: SPACE.section,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    overflow: 'hidden',
  },
  text: { flex: 1, gap: SPACE.xs, paddingLeft: SCREEN_INSET, paddingBottom: SPACE.xl },
  muted: { opacity: 0.82 },
  portrait: { marginLeft: -SPACE.sm, marginRight: SPACE.sm },
  arch: {
    position: 'absolute',
    top: '3%',
    right: '7%',
    bottom: 0,
    left: '7%',
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    backgroundColor: 'rgba(255, 250, 242, 0.45)',
  },
  // Separates dark hair and deep skin from the dark theme's background.
  darkArch: { backgroundColor: 'rgba(232, 200, 156, 0.5)' },
  chart: { width: '100%' },
  settings: { position: 'absolute', top: SPACE.xs, right: SPACE.md },
});
