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
import { formatLessonDuration } from './lesson-text';
import { useLessonStatus } from './use-lesson-status';

const SCRIM_HEX = '#341A0E';
/** The opacities follow an ease-in-out curve, so the fade has no visible edge on a pale cover. */
const FADE_COLORS = [
  `${SCRIM_HEX}00`,
  `${SCRIM_HEX}0F`,
  `${SCRIM_HEX}33`,
  `${SCRIM_HEX}61`,
  `${SCRIM_HEX}8C`,
  `${SCRIM_HEX}A6`,
] as const;
/** White text has a contrast of 4.5 or more on these, even over a white cover. */
const CAPTION_COLORS = [`${SCRIM_HEX}A6`, `${SCRIM_HEX}E0`] as const;

export function FeaturedLessonCard({
  rankedLesson,
  archetypeName,
  isResumable,
  onPress,
}: LessonCardProps & { isResumable: boolean }): ReactNode {
  const { lesson } = rankedLesson;
  const { statusLabels } = useLessonStatus(lesson);
  const overline = isResumable ? 'Continue' : 'Next on your path';
  const matchDetails = [
    SKILL_LEVEL_LABELS[lesson.level],
    ...listMatchReasons(rankedLesson, archetypeName).slice(0, 1),
  ];
  const detail = [formatLessonDuration(lesson), ...statusLabels, ...(isResumable ? [] : matchDetails)].join(
    ' · ',
  );
  return (
    <Touchable label={`${overline}: ${lesson.title}, ${detail}`} onPress={onPress} style={styles.card}>
      {lesson.coverKey !== null && <MediaImage mediaKey={lesson.coverKey} fallbackIcon="book-outline" />}
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      <LinearGradient colors={CAPTION_COLORS} style={styles.caption}>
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
  card: {
    minHeight: 236,
    borderRadius: RADIUS.xl,
    overflow: 'hidden',
    backgroundColor: LIGHT_PALETTE.accent,
  },
  fade: { flexGrow: 1, minHeight: 72 },
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.md,
    padding: CARD_INSET,
    paddingTop: 0,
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
