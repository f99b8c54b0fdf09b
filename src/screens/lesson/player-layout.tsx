import { splitParagraphs } from '@tonelle/engine/learn/format';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useAnnouncement } from '../../components/ui/use-announcement';
import { SPACE } from '../../constants/tokens';
import { DownloadButton } from '../downloads/download-button';
import { CautionNotice, LinkedProducts, ResultCard } from './lesson-sections';
import { StepList } from './step-list';

export interface PlayerProps {
  lesson: Lesson;
  onFinish: () => void;
}

interface PlayerLayoutProps {
  lesson: Lesson;
  stepIndex: number;
  onSelectStep: (stepIndex: number) => void;
  video: ReactNode;
  /** Shown beside the step's title. */
  timer?: ReactNode;
  footer: ReactNode;
}

/** The frame of both players. It keeps the screen awake and announces each step to screen readers. */
export function PlayerLayout({
  lesson,
  stepIndex,
  onSelectStep,
  video,
  timer,
  footer,
}: PlayerLayoutProps): ReactNode {
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const scrollRef = useRef<ScrollView>(null);
  const { title = '', text = '' } = lesson.steps[stepIndex] ?? {};
  const position = `Step ${stepIndex + 1} of ${lesson.steps.length}`;

  useAnnouncement(`${position}. ${title}. ${text}`);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [stepIndex]);

  return (
    <Screen
      header={
        <NavigationHeader title={lesson.title} leading="close" action={<DownloadButton lesson={lesson} />} />
      }
      footer={footer}
      scrollRef={scrollRef}
      contentStyle={styles.content}
    >
      {video}
      <View style={styles.instruction}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text variant="overline" color="brand">
              {position}
            </Text>
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </View>
          {timer}
        </View>
        {splitParagraphs(text).map((paragraph, index) => (
          <Text key={index} variant="lead" color="secondaryText">
            {paragraph}
          </Text>
        ))}
      </View>
      <StepList steps={lesson.steps} currentIndex={stepIndex} onSelect={onSelectStep} />
      <ResultCard lesson={lesson} />
      <CautionNotice lesson={lesson} />
      <LinkedProducts lesson={lesson} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.xs },
  instruction: { gap: SPACE.xs, marginBottom: SPACE.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
