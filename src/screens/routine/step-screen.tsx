import type { StepRecord } from '@tonelle/engine/routine/schedule';
import { moveStepId } from '@tonelle/engine/routine/step-order';
import { PERIOD_LABELS } from '@tonelle/engine/schemas/labels';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { NavigationHeader, PageTitle } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { ListGroup, ListRow, SwitchRow } from '../../components/ui/list';
import { navigateBack } from '../../components/ui/navigate-back';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { showToast } from '../../components/ui/toast';
import { usePeriodSteps, useRoutineActions } from '../../state/routine';
import { formatWeekdays } from './routine-text';
import { StepNotices } from './step-notices';
import { StepProduct } from './step-product';
import { StepRoute } from './step-route';
import { SwitchHistory } from './switch-history';

/** The alternative to dragging. */
function PositionRow({ step }: { step: StepRecord }): ReactNode {
  const stepIds = usePeriodSteps(step.period).map(({ id }) => id);
  const { saveOrder } = useRoutineActions();
  const index = stepIds.indexOf(step.id);
  const describePosition = (stepIndex: number): string => `Step ${stepIndex + 1} of ${stepIds.length}`;

  function moveStep(offset: number): void {
    saveOrder(step.period, moveStepId(stepIds, step.id, offset));
    AccessibilityInfo.announceForAccessibility(describePosition(index + offset));
  }

  return (
    <ListRow
      icon="swap-vertical"
      title="Order"
      detail={describePosition(index)}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            label="Move earlier"
            disabled={index === 0}
            onPress={() => moveStep(-1)}
          />
          <IconButton
            icon="arrow-down"
            label="Move later"
            disabled={index === stepIds.length - 1}
            onPress={() => moveStep(1)}
          />
        </View>
      }
    />
  );
}

function StepDetails({ step }: { step: StepRecord }): ReactNode {
  const { saveStep, deleteStep, restoreStep } = useRoutineActions();

  function handleDelete(): void {
    navigateBack();
    deleteStep(step.id);
    showToast(`“${step.title}” deleted`, { label: 'Undo', onPress: () => restoreStep(step.id) });
  }

  return (
    <Screen header={<NavigationHeader />}>
      <PageTitle
        overline={`${PERIOD_LABELS[step.period]} · ${formatWeekdays(step.weekdays)}`}
        title={step.title}
      />
      {step.reason !== '' && <Text color="secondaryText">{step.reason}</Text>}
      {step.product && <StepProduct product={step.product} />}
      <StepNotices step={step} />
      <Button
        label="I switched product"
        icon="swap-horizontal"
        onPress={() => router.push(`/routine/${step.id}/switch`)}
      />
      <ListGroup>
        <ListRow
          icon="create-outline"
          title="Edit step"
          detail="Name, product, days and note"
          onPress={() => router.push(`/routine/${step.id}/edit`)}
        />
        <PositionRow step={step} />
        <SwitchRow
          icon="pause-outline"
          title="Pause this step"
          detail="Hides it from your checklist"
          isOn={!step.active}
          onChange={(isPaused) => saveStep({ ...step, active: !isPaused })}
        />
      </ListGroup>
      <SwitchHistory stepId={step.id} />
      <Button label="Delete step" variant="danger" icon="trash-outline" onPress={handleDelete} />
    </Screen>
  );
}

export function StepScreen(): ReactNode {
  return <StepRoute renderStep={(step) => <StepDetails step={step} />} />;
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
