import { SCAN_CAPTURE_KINDS } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AnalysisPortrait } from '../../components/analysis-portrait';
import { NavigationHeader } from '../../components/ui/headers';
import { ListGroup, ListRow } from '../../components/ui/list';
import { CheckMark } from '../../components/ui/marks';
import { Screen } from '../../components/ui/screen';
import { Emphasis, Text } from '../../components/ui/text';
import { usePalette } from '../../components/ui/theme';
import { SPACE } from '../../constants/tokens';
import { useCaptureUri } from '../../state/captures';
import { useScanDraft } from '../../state/scan';

/** Shows the real state of a submitted scan: the uploads that have finished, then the analysis request. */
export function ScanProgress(): ReactNode {
  const palette = usePalette();
  const { captures, status } = useScanDraft();
  const uri = useCaptureUri(captures.face_shape?.captureId ?? null);
  const photoCount = SCAN_CAPTURE_KINDS.length;
  const uploadedCount = Object.values(captures).filter(({ key }) => key !== null).length;
  const isAnalyzing = status === 'analyzing';
  const spinner = <ActivityIndicator aria-label="In progress" color={palette.brand} />;

  return (
    <Screen header={<NavigationHeader leading="close" />} contentStyle={styles.content}>
      <AnalysisPortrait uri={uri} fraction={uploadedCount / (photoCount + 1)} />
      <View>
        <Text role="heading" variant="title" align="center">
          Reading <Emphasis>your</Emphasis> face
        </Text>
        <Text color="secondaryText" align="center">
          This usually takes a few seconds.
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="cloud-upload-outline"
          title="Sending your photos"
          detail={`${uploadedCount} of ${photoCount} sent`}
          trailing={isAnalyzing ? <CheckMark isChecked /> : spinner}
        />
        <ListRow
          icon="sparkles-outline"
          title="Finding shape, color and skin"
          detail={isAnalyzing ? 'Analyzing' : 'Waiting for your photos'}
          trailing={isAnalyzing ? spinner : <CheckMark isChecked={false} />}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', gap: SPACE.xxl } });
