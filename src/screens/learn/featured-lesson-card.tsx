import { LIGHT_PALETTE } from '@tonelle/engine/design/palette';
import { listMatchReasons } from '@tonelle/engine/learn/ranking';
import { SKILL_LEVEL_LABELS } from '@tonelle/engine/schemas/labels';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/icon';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { CARD_INSET, RADIUS, SPACE } from '../../constants/tokens';
import { MediaImage } from '../shared/media-image';
import type { LessonCardProps } from './lesson-card';
import { useLessonStatus } from './use-lesson-status';

/** From the middle stop on, white text has a contrast of 4.5 or more even over a white cover. */
const SCRIM_COLORS = ['rgba(30, 18, 12, 0)', 'rgba(30, 18, 12, 0.62)', 'rgba(30, 18, 12, 0.84)'] as const;
const SCRIM_LOCATIONS = [0, 0.45, 1] as const;

export function FeaturedLessonCard({
  rankedLesson,
  archetypeName,
  isResumable,
  onPress,
}: LessonCardProps & { isResumable: boolean }): ReactNode {
  const { lesson } = rankedLesson;
  const { statusText } = useLessonStatus(lesson);
  const overline = isResumable ? 'Continue' : 'Next on your path';
  const matchDetails = [
    SKILL_LEVEL_LABELS[lesson.level],
    ...listMatchReasons(rankedLesson, archetypeName).slice(0, 1),
  ];
  const detail = [statusText, ...(isResumable ? [] : matchDetails)].join(' · ');
  return (
    <Touchable label={`${overline}: ${lesson.title}, ${detail}`} onPress={onPress} style={styles.card}>
      <MediaImage mediaKey={lesson.coverKey} fallbackIcon="book-outline" />
      <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.caption}>
        <View style={styles.text}>
          <Text variant="overline" color="onHeader">
            {overline}
          </Text>
          <Text variant="heading" color="onHeader">
            {lesson.title}
          </Text>
          <Text variant="small" color="onHeader">
            {detail}
          </Text>
        </View>
        <View style={styles.playMark}>
          <Icon name="play" size={20} tint={LIGHT_PALETTE.text} />
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 236, justifyContent: 'flex-end', borderRadius: RADIUS.xl, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.md,
    padding: CARD_INSET,
    paddingTop: 72,
  },
  text: { flex: 1 },
  playMark: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_PALETTE.card,
  },
});
