import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { usePalette } from './theme';
import { getToneTint, type Tone } from './tones';

/** A small status pill. */
export function Tag({
  label,
  tone = 'brand',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tag, { backgroundColor: getToneTint(palette, tone) }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="smallLabel" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
