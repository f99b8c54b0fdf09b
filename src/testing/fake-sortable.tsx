import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SortableGridProps } from 'react-native-sortables';

function Grid({ data, renderItem }: SortableGridProps<{ id: string }>): ReactNode {
  return data.map((item, index) => <View key={item.id}>{renderItem({ item, index })}</View>);
}

/** Renders the items in order. The real library needs more of Reanimated than its Jest mock provides. */
export const FakeSortable = { Grid, Handle: View };
