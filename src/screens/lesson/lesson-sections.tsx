import { listMatchReasons, type RankedLesson } from '@tonelle/engine/learn/ranking';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/card';
import { SectionTitle } from '../../components/ui/headers';
import { Notice } from '../../components/ui/notice';
import { Tag } from '../../components/ui/tag';
import { Text } from '../../components/ui/text';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useContent } from '../../state/content';
import type { Library } from '../../state/learn';
import { LessonCard } from '../learn/lesson-card';
import { formatLessonDuration, formatLessonKind } from '../learn/lesson-text';
import { MediaImage } from '../shared/media-image';
import { ProductCard } from '../shared/product-card';

/** Shown for every massage, so that it does not depend on an editor's `caution` text. */
const MASSAGE_CAUTION =
  'Skip massage on broken, inflamed or sunburned skin, and after recent injections or facial procedures until your practitioner says it’s fine. Stop if anything hurts.';

export interface LessonPageProps {
  rankedLesson: RankedLesson;
  library: Library;
}

/** The cover, title, credit, match reasons and summary. */
export function LessonIntroduction({ rankedLesson, library }: LessonPageProps): ReactNode {
  const { lesson } = rankedLesson;
  const reasons = listMatchReasons(rankedLesson, library.archetypeName);
  return (
    <>
      {lesson.coverKey !== null && (
        <MediaImage mediaKey={lesson.coverKey} fallbackIcon="book-outline" style={styles.cover} />
      )}
      <View style={styles.titles}>
        <Text variant="overline" color="brand">
          {formatLessonKind(lesson)} · {formatLessonDuration(lesson)}
        </Text>
        <Text role="heading" variant="title">
          {lesson.title}
        </Text>
        <Text variant="small" color="secondaryText">
          {lesson.authorName === '' ? lesson.authorRole : `By ${lesson.authorName} · ${lesson.authorRole}`}
        </Text>
      </View>
      {reasons.length > 0 && (
        <View style={styles.reasons}>
          {reasons.map((reason) => (
            <Tag key={reason} label={reason} />
          ))}
        </View>
      )}
      {lesson.summary !== '' && (
        <Text variant="lead" color="secondaryText">
          {lesson.summary}
        </Text>
      )}
    </>
  );
}

export function ResultCard({ lesson }: { lesson: Lesson }): ReactNode {
  if (lesson.result === '') return null;
  return (
    <Card style={styles.result}>
      <Text variant="overline" color="brand">
        {lesson.kind === 'article' ? 'In short' : 'The result to aim for'}
      </Text>
      <Text variant="subheading">{lesson.result}</Text>
    </Card>
  );
}

export function CautionNotice({ lesson }: { lesson: Lesson }): ReactNode {
  const isMassage = lesson.kind === 'massage';
  const message = isMassage ? `${MASSAGE_CAUTION}\n\n${lesson.caution}`.trim() : lesson.caution;
  if (message === '') return null;
  return (
    <Notice
      isStatic
      tone="warning"
      icon="hand-left-outline"
      title={isMassage ? 'When to skip it' : 'Take care'}
      message={message}
    />
  );
}

export function LinkedProducts({ lesson }: { lesson: Lesson }): ReactNode {
  const { products } = useContent();
  const linkedProducts = [...new Set(lesson.productIds)].flatMap(
    (id) => products.find((product) => product.id === id) ?? [],
  );
  if (linkedProducts.length === 0) return null;
  return (
    <>
      <SectionTitle title={lesson.kind === 'article' ? 'Products to look for' : 'What you’ll use'} />
      {linkedProducts.map((product) => (
        <ProductCard key={product.id} product={product} />
      ))}
    </>
  );
}

/** Replaces the current lesson in the stack, so that Back returns to where the member came from. */
export function SuggestedLesson({
  title,
  rankedLesson,
  library,
}: LessonPageProps & { title: string }): ReactNode {
  return (
    <>
      <SectionTitle title={title} />
      <LessonCard
        rankedLesson={rankedLesson}
        archetypeName={library.archetypeName}
        onPress={() => router.replace(`/lesson/${rankedLesson.lesson.id}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 1.75, borderRadius: RADIUS.xl },
  titles: { gap: 2, marginTop: SPACE.xs },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  result: { gap: SPACE.xs },
});
