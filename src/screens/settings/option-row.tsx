import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SingleChoiceProps } from '../../components/ui/chip';
import type { IconName } from '../../components/ui/icon';
import { ListRow } from '../../components/ui/list';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { SPACE } from '../../constants/tokens';

interface OptionRowProps<Value extends string> extends SingleChoiceProps<Value> {
  icon: IconName;
  detail?: string;
}

/** A row of a `ListGroup` with a segmented control below its title. */
export function OptionRow<Value extends string>({
  icon,
  detail,
  ...controlProps
}: OptionRowProps<Value>): ReactNode {
  return (
    <View>
      <ListRow icon={icon} title={controlProps.label} detail={detail} />
      <View style={styles.control}>
        <SegmentedControl {...controlProps} isStretched />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginTop: -SPACE.xs, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
