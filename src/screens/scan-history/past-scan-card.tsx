import { formatRelativeDate } from '@tonelle/engine/dates/format';
import { CHART_VIEW_BOXES } from '@tonelle/engine/face-chart/face-chart';
import { getPhotoCrop } from '@tonelle/engine/face-chart/photo-overlay';
import type { DoneScanRecord } from '@tonelle/engine/members/traits';
import { getArchetypeName } from '@tonelle/engine/profile/archetype-name';
import { FACE_SHAPE_LABELS, SKIN_TYPE_LABELS } from '@tonelle/engine/schemas/labels';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/ui/card';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useToday } from '../../state/clock';
import { useContent } from '../../state/content';
import { ScanPhoto } from '../shared/scan-photo';
import { ScanChangeList } from './scan-change-list';

interface PastScanCardProps {
  scan: DoneScanRecord;
  previousScan: DoneScanRecord | undefined;
}

export function PastScanCard({ scan, previousScan }: PastScanCardProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { archetypes } = useContent();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.photo}>
          <ScanPhoto scan={scan} crop={getPhotoCrop(scan, CHART_VIEW_BOXES.face)} />
        </View>
        <View style={styles.text}>
          <Text role="heading" variant="overline" color="brand">
            {formatRelativeDate(parseDatedId(scan.id).date, today)}
          </Text>
          <Text variant="subheading">{getArchetypeName(archetypes, scan.archetypeId)}</Text>
          <Text variant="small" color="secondaryText">
            {FACE_SHAPE_LABELS[scan.faceShape]} face · {SKIN_TYPE_LABELS[scan.skinType]} skin
          </Text>
        </View>
      </View>
      <ScanChangeList scan={scan} previousScan={previousScan} />
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: SPACE.sm, marginTop: SPACE.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    marginBottom: SPACE.xs,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  photo: { width: 64, borderRadius: RADIUS.md, overflow: 'hidden' },
  text: { flex: 1 },
}));
