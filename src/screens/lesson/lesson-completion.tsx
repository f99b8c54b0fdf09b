import type { Lesson } from '@tonelle/engine/schemas/lesson';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/button';
import { Icon } from '../../components/ui/icon';
import { navigateBack } from '../../components/ui/navigate-back';
import { ProgressRing } from '../../components/ui/progress';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { Emphasis, Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { RADIUS, SPACE } from '../../constants/tokens';
import type { Library } from '../../state/learn';
import { findSuggestion } from '../learn/library-rows';
import { StageHeading } from '../learn/stage-heading';
import { MediaImage } from '../shared/media-image';
import { SuggestedLesson } from './lesson-sections';

export function LessonCompletion({ lesson, library }: { lesson: Lesson; library: Library }): ReactNode {
  const styles = useStyles();
  const isMassage = lesson.kind === 'massage';
  const stage = isMassage ? undefined : library.path?.stages.find(({ level }) => level === lesson.level);
  const nextLesson = isMassage ? findSuggestion(library, 'massage') : library.path?.nextLesson;
  return (
    <Screen footer={<Button label="Done" onPress={navigateBack} />}>
      <Reveal style={styles.summary}>
        <View style={styles.emblem}>
          <ProgressRing fraction={1} size={156} strokeWidth={3}>
            <MediaImage mediaKey={lesson.coverKey} fallbackIcon="book-outline" style={styles.cover} />
          </ProgressRing>
          <View style={styles.badge}>
            <Icon name="checkmark" size={22} color="onBrand" />
          </View>
        </View>
        <Text variant="overline" color="brand" align="center">
          {isMassage ? 'Massage complete' : 'Lesson complete'}
        </Text>
        <Text role="heading" variant="title" align="center">
          <Emphasis>Beautifully</Emphasis> done
        </Text>
        <Text color="secondaryText" align="center">
          {isMassage
            ? 'Take one slow breath before you carry on.'
            : `You finished “${lesson.title}”. It gets quicker every time.`}
        </Text>
      </Reveal>
      {stage && <StageHeading stage={stage} />}
      {nextLesson && (
        <SuggestedLesson
          title={isMassage ? 'For another day' : 'Next on your path'}
          rankedLesson={nextLesson}
          library={library}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, padding: SPACE.lg },
  emblem: { marginBottom: SPACE.xl },
  cover: { width: 136, height: 136, borderRadius: RADIUS.pill },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: palette.page,
    backgroundColor: palette.brand,
  },
}));
