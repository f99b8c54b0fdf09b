import { listMatchReasons, type RankedLesson } from '@tonelle/engine/learn/ranking';
import { LESSON_KIND_LABELS, SKILL_LEVEL_LABELS } from '@tonelle/engine/schemas/labels';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableCard } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { RowDecoration } from '../../components/ui/large-text';
import { Text } from '../../components/ui/text';
import { RADIUS, SPACE } from '../../constants/tokens';
import { MediaImage } from '../shared/media-image';
import { useLessonStatus } from './use-lesson-status';

export interface LessonCardProps {
  rankedLesson: RankedLesson;
  archetypeName: string | null;
  onPress: () => void;
}

export function formatLessonKind({ kind, level }: Lesson): string {
  return kind === 'epic'
    ? `${LESSON_KIND_LABELS[kind]} · ${SKILL_LEVEL_LABELS[level]}`
    : LESSON_KIND_LABELS[kind];
}

export function LessonThumbnail({ coverKey }: { coverKey: string | null }): ReactNode {
  return (
    <RowDecoration>
      <MediaImage mediaKey={coverKey} fallbackIcon="book-outline" style={styles.thumbnail} />
    </RowDecoration>
  );
}

export function LessonCard({ rankedLesson, archetypeName, onPress }: LessonCardProps): ReactNode {
  const { lesson } = rankedLesson;
  const { statusText, isCompleted } = useLessonStatus(lesson);
  const [reason] = listMatchReasons(rankedLesson, archetypeName);
  const kindText = formatLessonKind(lesson);
  return (
    <PressableCard
      label={[lesson.title, kindText, statusText, reason].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <LessonThumbnail coverKey={lesson.coverKey} />
      <View style={styles.fill}>
        <Text variant="overline" color="brand">
          {kindText}
        </Text>
        <Text variant="subheading">{lesson.title}</Text>
        <Text variant="small" color="secondaryText">
          {statusText}
        </Text>
        {reason !== undefined && (
          <View style={styles.reason}>
            <Icon name="sparkles" size={11} color="brand" />
            <Text variant="caption" color="brand" style={styles.fill}>
              {reason}
            </Text>
          </View>
        )}
      </View>
      {isCompleted ? (
        <Icon name="checkmark-circle" size={22} color="success" />
      ) : (
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: 10, paddingRight: SPACE.md },
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.md },
  fill: { flex: 1 },
  reason: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
