import { splitParagraphs } from '@tonelle/engine/learn/format';
import { isLessonCompleted } from '@tonelle/engine/learn/progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/button';
import { NavigationHeader } from '../../components/ui/headers';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { SPACE } from '../../constants/tokens';
import { useLessonProgress } from '../../state/learn';
import { findSuggestion } from '../learn/library-rows';
import {
  CautionNotice,
  LessonIntroduction,
  LinkedProducts,
  ResultCard,
  SuggestedLesson,
  type LessonPageProps,
} from './lesson-sections';

export function ArticlePage({ rankedLesson, library }: LessonPageProps): ReactNode {
  const styles = useStyles();
  const { lesson } = rankedLesson;
  const { progress, saveCompletion } = useLessonProgress(lesson.id);
  const nextArticle = findSuggestion(library, 'article', lesson.id);
  return (
    <Screen header={<NavigationHeader />}>
      <LessonIntroduction rankedLesson={rankedLesson} library={library} />
      <ResultCard lesson={lesson} />
      <View style={styles.body}>
        {lesson.steps.map((section, sectionIndex) => (
          <View key={sectionIndex} style={styles.section}>
            <View style={styles.rule} />
            <Text role="heading" variant="heading">
              {section.title}
            </Text>
            {splitParagraphs(section.text).map((paragraph, paragraphIndex) => (
              <Text key={paragraphIndex} variant="lead" selectable>
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <CautionNotice lesson={lesson} />
      {isLessonCompleted(progress) ? (
        <Notice tone="success" icon="checkmark-circle" message="You’ve read this article." />
      ) : (
        <Button label="Mark as read" variant="secondary" icon="checkmark" onPress={saveCompletion} />
      )}
      <LinkedProducts lesson={lesson} />
      {nextArticle && <SuggestedLesson title="Keep reading" rankedLesson={nextArticle} library={library} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  body: { gap: SPACE.section, paddingTop: SPACE.xl, paddingBottom: SPACE.md },
  section: { gap: SPACE.md },
  rule: { width: 32, height: 2, backgroundColor: palette.accent },
}));
