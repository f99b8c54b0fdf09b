import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';

/** The caption under a screen's main drawing. */
export function CanvasCaption({
  overline,
  title,
  text,
}: {
  overline: string;
  title: string;
  text: string;
}): ReactNode {
  return (
    <View style={styles.caption}>
      <Text variant="overline" color="brand">
        {overline}
      </Text>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {text ? <Text color="secondaryText">{text}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ caption: { gap: SPACE.xs } });
