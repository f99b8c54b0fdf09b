import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/tokens';
import { Icon, type IconName } from './ui/icon';
import { Text } from './ui/text';

/** One point of a short list, led by an icon. */
export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} color="brand" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: SPACE.md }, text: { flex: 1 } });
