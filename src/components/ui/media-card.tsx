import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_INSET, RADIUS, SPACE } from '../../constants/tokens';
import { PressableCard } from './card';
import { Icon, type IconName } from './icon';
import { RowDecoration } from './large-text';
import { Text, type TextColor } from './text';
import { createThemedStyles } from './theme';

const THUMBNAIL_SIZE = 64;
const THUMBNAIL_INSET = 10;

interface MediaCardProps {
  /** Fills a rounded square. */
  thumbnail: ReactNode;
  overline?: string;
  title: string;
  titleVariant?: 'subheading' | 'label';
  detail?: string;
  trailingIcon?: IconName;
  trailingColor?: TextColor;
  role?: 'button' | 'link';
  onPress: () => void;
}

/** A row with a thumbnail that opens a lesson, a product or another screen. */
export function MediaCard({
  thumbnail,
  overline,
  title,
  titleVariant = 'subheading',
  detail,
  trailingIcon = 'chevron-forward',
  trailingColor = 'secondaryText',
  role,
  onPress,
}: MediaCardProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableCard
      label={[title, overline, detail].filter(Boolean).join(', ')}
      role={role}
      onPress={onPress}
      style={styles.card}
    >
      <RowDecoration>
        <View style={styles.thumbnail}>{thumbnail}</View>
      </RowDecoration>
      <View style={styles.text}>
        {overline ? (
          <Text variant="overline" color="brand">
            {overline}
          </Text>
        ) : null}
        <Text variant={titleVariant}>{title}</Text>
        {detail ? (
          <Text variant="small" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name={trailingIcon} size={18} color={trailingColor} />
    </PressableCard>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: THUMBNAIL_INSET,
    paddingLeft: CARD_INSET,
    paddingRight: SPACE.md,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginLeft: THUMBNAIL_INSET - CARD_INSET,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: palette.input,
  },
  text: { flex: 1 },
}));
