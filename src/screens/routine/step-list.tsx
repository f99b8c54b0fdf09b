import type { StepRecord } from '@tonelle/engine/routine/schedule';
import type { Period } from '@tonelle/engine/schemas/vocabulary';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { Text } from '../../components/ui/text';
import { SCREEN_INSET, SPACE } from '../../constants/tokens';
import { useRoutineActions } from '../../state/routine';
import { StepListItem } from './step-list-item';

/** The system's touch slop. An active pan cancels a tap, so a smaller offset would lose taps that drift. */
const DRAG_ACTIVATION_OFFSET = 10;
const DRAGGED_STEP_STYLE = { opacity: 1 };

function renderStep({ item, index }: ListRenderItemInfo<StepRecord>): ReactElement {
  return <StepListItem step={item} index={index} />;
}

function ReorderHint(): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" align="center">
      Tap a step to change it, or hold its handle and drag to reorder.
    </Text>
  );
}

interface StepListProps {
  period: Period;
  steps: StepRecord[];
  /** Scrolls with the steps. */
  header: ReactElement;
  emptyState: ReactElement;
}

/** The scrolling list of one period's steps, reordered by dragging a handle. */
export function StepList({ period, steps, header, emptyState }: StepListProps): ReactNode {
  const { saveOrder } = useRoutineActions();
  // The default pan also takes horizontal swipes, which blocks the iOS back gesture.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET]),
    [],
  );

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const stepIds = steps.map(({ id }) => id);
    saveOrder(period, reorderItems(stepIds, from, to));
  }

  return (
    <ReorderableList
      data={steps}
      keyExtractor={({ id }) => id}
      renderItem={renderStep}
      onReorder={handleReorder}
      panGesture={panGesture}
      cellAnimations={DRAGGED_STEP_STYLE}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={steps.length > 0 ? ReorderHint : null}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_INSET, paddingBottom: SPACE.xxl },
  header: { gap: SPACE.md, paddingVertical: SPACE.md },
});
