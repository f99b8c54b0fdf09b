import { listStepCautions } from '@tonelle/engine/routine/cautions';
import type { StepRecord } from '@tonelle/engine/routine/schedule';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Card } from '../../components/ui/card';
import { playSelectionHaptic } from '../../components/ui/haptics';
import { Icon } from '../../components/ui/icon';
import { RowDecoration } from '../../components/ui/large-text';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';
import { useContent } from '../../state/content';
import { useOpenLink } from '../../state/links';
import { formatWeekdays } from './routine-text';
import { StepThumbnail } from './step-thumbnail';

/** A drag that started on `onPressIn` could begin after the finger had lifted, and would then never end. */
const DRAG_DELAY_MS = 100;

/** Hidden from screen readers, whose users move a step with the buttons on its own screen. */
function DragHandle(): ReactNode {
  const startDrag = useReorderableDrag();

  function handleLongPress(): void {
    playSelectionHaptic();
    startDrag();
  }

  return (
    <Pressable
      testID="drag-handle"
      aria-hidden
      tabIndex={-1}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={handleLongPress}
      style={styles.control}
    >
      <Icon name="reorder-two-outline" size={24} color="secondaryText" />
    </Pressable>
  );
}

export function StepListItem({ step, index }: { step: StepRecord; index: number }): ReactNode {
  const { products } = useContent();
  const openLink = useOpenLink();
  const scheduleText = step.active ? formatWeekdays(step.weekdays) : 'Paused';
  const linkUrl = step.product?.linkUrl;

  return (
    <Card style={styles.card}>
      <Touchable
        label={[`Step ${index + 1}`, step.title, step.product?.name, scheduleText].filter(Boolean).join(', ')}
        accessibilityHint="Opens the step, where you can edit or move it"
        onPress={() => router.push(`/routine/${step.id}`)}
        style={styles.body}
      >
        <View style={styles.summary}>
          <RowDecoration>
            <View style={!step.active && styles.paused}>
              <StepThumbnail product={step.product} size={64} />
            </View>
          </RowDecoration>
          <View style={styles.fill}>
            <Text variant="overline" color="brand">
              {index + 1} · {scheduleText}
            </Text>
            <Text variant="subheading" color={step.active ? 'text' : 'secondaryText'}>
              {step.title}
            </Text>
            {step.product && (
              <Text variant="small" color={step.active ? 'text' : 'secondaryText'}>
                {step.product.name}
              </Text>
            )}
          </View>
        </View>
        {step.reason !== '' && (
          <Text variant="small" color="secondaryText">
            {step.reason}
          </Text>
        )}
        {listStepCautions(step, products).map((caution) => (
          <Text key={caution} variant="small" color="warning">
            {caution}
          </Text>
        ))}
      </Touchable>
      <View style={styles.controls}>
        <DragHandle />
        {linkUrl ? (
          <Touchable
            role="link"
            label={`View the product for ${step.title}`}
            onPress={() => openLink(linkUrl)}
            style={styles.control}
          >
            <Icon name="open-outline" size={18} color="brand" />
          </Touchable>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: SPACE.md, padding: 0 },
  body: { flex: 1, gap: SPACE.sm, padding: 14, paddingRight: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  paused: { opacity: 0.5 },
  fill: { flex: 1 },
  controls: { justifyContent: 'space-between', padding: 2 },
  control: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
