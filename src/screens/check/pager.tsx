import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/ui/icon';
import { IconButton } from '../../components/ui/icon-button';

interface PagerProps<Item> {
  /** Completes the buttons' labels: "Previous check". */
  itemName: string;
  items: readonly Item[];
  index: number;
  onSelect: (item: Item) => void;
  children: ReactNode;
}

/** Buttons for the previous and the next of `items`, on either side of `children`. */
export function Pager<Item>({ itemName, items, index, onSelect, children }: PagerProps<Item>): ReactNode {
  const renderButton = (direction: string, icon: IconName, item: Item | undefined): ReactNode => (
    <IconButton
      icon={icon}
      label={`${direction} ${itemName}`}
      disabled={item === undefined}
      onPress={() => {
        if (item !== undefined) onSelect(item);
      }}
    />
  );
  return (
    <View style={styles.pager}>
      {renderButton('Previous', 'arrow-back', items[index - 1])}
      {children}
      {renderButton('Next', 'arrow-forward', items[index + 1])}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
