import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { RADIUS, SPACE } from '../../constants/tokens';
import type { CheckRecord } from '../../state/tracker';
import { FRAME_ASPECT_RATIO } from '../capture/frame-geometry';
import { MediaImage } from '../shared/media-image';

interface ResultPhotosProps {
  check: CheckRecord;
  /** Shown beside a check that is not counted, so that the member sees what differs. */
  referenceCheck: CheckRecord | undefined;
}

export function ResultPhotos({ check, referenceCheck }: ResultPhotosProps): ReactNode {
  const styles = useStyles();
  if (!referenceCheck) {
    return (
      <View style={styles.ring}>
        <MediaImage mediaKey={check.photoKey} fallbackIcon="person-outline" style={styles.roundPhoto} />
      </View>
    );
  }

  const photos = [
    { caption: 'Last counted', photoKey: referenceCheck.photoKey },
    { caption: 'Just now', photoKey: check.photoKey },
  ];
  return (
    <View style={styles.pair}>
      {photos.map(({ caption, photoKey }) => (
        <View key={caption} style={styles.column}>
          <MediaImage mediaKey={photoKey} fallbackIcon="person-outline" style={styles.photo} />
          <Text variant="smallLabel" color="brand" align="center">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  ring: {
    alignSelf: 'center',
    marginBottom: SPACE.sm,
    padding: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: palette.accent,
  },
  roundPhoto: { width: 112, height: 112, borderRadius: RADIUS.pill },
  pair: { flexDirection: 'row', gap: SPACE.md, marginBottom: SPACE.lg },
  column: { flex: 1, gap: SPACE.sm },
  photo: { aspectRatio: FRAME_ASPECT_RATIO, borderRadius: RADIUS.xl },
}));
