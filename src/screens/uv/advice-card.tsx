import type { SkinType } from '@tonelle/engine/schemas/vocabulary';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/icon';
import { Text } from '../../components/ui/text';
import { usePalette } from '../../components/ui/theme';
import { CARD_INSET, RADIUS, SPACE } from '../../constants/tokens';
import {
  describeOutlook,
  describeProtection,
  getCurrentAdvice,
  getDayAdvice,
  SUNSCREEN_TEXTURES,
  type ReadingView,
} from './uv-text';

function AdviceLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color="onHeader" />
      </View>
      <Text color="onHeader" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function AdviceCard({ view, skinType }: { view: ReadingView; skinType?: SkinType }): ReactNode {
  const palette = usePalette();
  const outlookText = describeOutlook(view);
  const advice = getCurrentAdvice(view);
  const dayAdvice = getDayAdvice(view);
  return (
    <LinearGradient
      colors={palette.headerGradient}
      start={{ x: 1, y: 1 }}
      end={{ x: 0, y: 0 }}
      style={styles.card}
    >
      <View>
        <Text variant="overline" color="onHeader">
          {advice.label === dayAdvice.label ? 'Your advice' : 'For now'}
        </Text>
        <Text role="heading" variant="title" color="onHeader">
          {advice.label}
        </Text>
      </View>
      {outlookText !== null && <AdviceLine icon="sunny-outline" text={`${outlookText}.`} />}
      <AdviceLine icon="time-outline" text={`${describeProtection(view)}.`} />
      {dayAdvice.advisesShade && (
        <AdviceLine icon="umbrella-outline" text="Seek shade around midday, and wear a hat and sunglasses." />
      )}
      {skinType && <AdviceLine icon="water-outline" text={SUNSCREEN_TEXTURES[skinType]} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: CARD_INSET, borderRadius: RADIUS.lg },
  line: { flexDirection: 'row', gap: SPACE.sm },
  icon: { paddingTop: 3 },
  text: { flex: 1 },
});
