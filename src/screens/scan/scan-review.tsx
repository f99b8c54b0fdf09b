import { SCAN_CAPTURE_KINDS, type ScanCaptureKind } from '@tonelle/engine/schemas/vocabulary';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepHeading } from '../../components/step-heading';
import { Button } from '../../components/ui/button';
import { NavigationHeader } from '../../components/ui/headers';
import { Icon } from '../../components/ui/icon';
import { ListGroup, ListRow } from '../../components/ui/list';
import { Screen } from '../../components/ui/screen';
import { Emphasis, Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/touchable';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useCaptureUri } from '../../state/captures';
import { useScanActions, useScanDraft } from '../../state/scan';
import { CAPTURE_INSTRUCTIONS } from '../capture/capture-text';
import { FRAME_ASPECT_RATIO } from '../capture/frame-geometry';
import { COLOR_QUESTION_NAMES, formatAnswers, SKIN_QUESTION_NAMES } from './question-text';
import type { ScanStep } from './scan-steps';

export function ScanReview({ onEditStep }: { onEditStep: (step: ScanStep) => void }): ReactNode {
  const styles = useStyles();
  const actions = useScanActions();
  const { answers } = useScanDraft();
  return (
    <Screen
      header={<NavigationHeader title="Review" leading="close" />}
      footer={
        <Button label="Analyze my scan" icon="sparkles-outline" onPress={() => void actions.submit()} />
      }
    >
      <StepHeading
        title={
          <>
            All six, <Emphasis>ready</Emphasis>
          </>
        }
        message="Tap any photo to take it again."
      />
      <View style={styles.grid}>
        {SCAN_CAPTURE_KINDS.map((kind) => (
          <CaptureTile key={kind} kind={kind} onPress={() => onEditStep(kind)} />
        ))}
      </View>
      <ListGroup>
        <ListRow
          icon="cut-outline"
          title="Your hair answer"
          detail={formatAnswers(answers, COLOR_QUESTION_NAMES)}
          onPress={() => onEditStep('color_guide')}
        />
        <ListRow
          icon="water-outline"
          title="Your skin answers"
          detail={formatAnswers(answers, SKIN_QUESTION_NAMES)}
          onPress={() => onEditStep('skin_questions')}
        />
      </ListGroup>
    </Screen>
  );
}

function CaptureTile({ kind, onPress }: { kind: ScanCaptureKind; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const uri = useCaptureUri(useScanDraft().captures[kind]?.captureId ?? null);
  const { name } = CAPTURE_INSTRUCTIONS[kind];
  return (
    <Touchable label={`Retake ${name.toLowerCase()} photo`} onPress={onPress} style={styles.tile}>
      <View style={styles.photo}>
        {uri !== null && (
          <Image
            source={{ uri }}
            cachePolicy="memory"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.badge}>
          <Icon name="refresh" size={14} />
        </View>
      </View>
      <Text variant="caption" color="secondaryText" align="center">
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexBasis: '30%', flexGrow: 1, gap: SPACE.xs },
  photo: {
    aspectRatio: FRAME_ASPECT_RATIO,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: `${palette.page}B8`,
  },
}));
