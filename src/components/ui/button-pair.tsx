import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { Button, type ButtonProps } from './button';

interface ButtonPairProps {
  primary: ButtonProps;
  secondary: ButtonProps | null;
}

/** A footer's main action, with a narrower alternative before it. */
export function ButtonPair({ primary, secondary }: ButtonPairProps): ReactNode {
  return (
    <View style={styles.row}>
      {secondary && <Button variant="secondary" {...secondary} style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  secondary: { minWidth: '30%', paddingHorizontal: SPACE.lg },
  primary: { flex: 1, paddingHorizontal: SPACE.sm },
});
