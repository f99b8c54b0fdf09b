import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconLine } from '../../components/icon-line';
import { Card } from '../../components/ui/card';
import { ChoiceRow, ListGroup } from '../../components/ui/list';
import { SPACE } from '../../constants/tokens';

export function PhotoUseCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <IconLine
        icon="cloud-upload-outline"
        text="Your photos go to Tonelle’s own server, which measures your face shape, colors and skin."
      />
      <IconLine
        icon="lock-closed-outline"
        text="They are kept in your account so you can compare over time. Other members and our editors can’t see them."
      />
      <IconLine icon="eye-off-outline" text="They are not used to identify you or to train a model." />
      <IconLine icon="trash-outline" text="You can export or delete everything in Settings." />
    </Card>
  );
}

export function ConsentCheckbox({
  hasConsented,
  onChange,
}: {
  hasConsented: boolean;
  onChange: (hasConsented: boolean) => void;
}): ReactNode {
  return (
    <ListGroup>
      <ChoiceRow
        role="checkbox"
        title="I agree to Tonelle analyzing and storing my face photos"
        isSelected={hasConsented}
        onPress={() => onChange(!hasConsented)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg } });
