import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/icon-button';

/** The button in the top right corner of a `MakeupCanvas`. */
export function CanvasButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return (
    <View style={styles.corner}>
      <IconButton size={36} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 6, right: 6 } });
