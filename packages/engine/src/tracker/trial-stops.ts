import { addCalendarDays, type LocalDate } from '../dates/local-date';
import { getProductKey, isSameProduct } from '../routine/product-reference';
import type { StepRecord } from '../routine/schedule';
import type { SwitchRecord } from './switch-context';
import { TRIAL_DAY_COUNT } from './verdict';

function isDuringTrial(date: LocalDate, { startedOn }: SwitchRecord): boolean {
  return date <= addCalendarDays(startedOn, TRIAL_DAY_COUNT);
}

function groupByOldProduct(switches: readonly SwitchRecord[]): Map<string, SwitchRecord[]> {
  const groups = new Map<string, SwitchRecord[]>();
  for (const productSwitch of switches) {
    if (productSwitch.oldProduct === null) continue;
    const productKey = getProductKey(productSwitch.oldProduct);
    groups.set(productKey, [...(groups.get(productKey) ?? []), productSwitch]);
  }
  return groups;
}

/** A replacement was undone on its own day when the step's next switch replaces the same product again. */
function wasUndone(
  { stepId, oldProduct, startedOn }: SwitchRecord,
  oldestFirst: readonly SwitchRecord[],
): boolean {
  const nextSwitch = oldestFirst.find((other) => other.stepId === stepId && other.startedOn > startedOn);
  return nextSwitch !== undefined && isSameProduct(nextSwitch.oldProduct, oldProduct);
}

/**
 * Returns the day on which one of `replacements` took the product off its step. A switch of both periods
 * is recorded on one step only, so another step's record counts when this step has none.
 */
function findReplacementDate(
  { stepId, newProduct, startedOn }: SwitchRecord,
  step: StepRecord | undefined,
  replacements: readonly SwitchRecord[],
): LocalDate | undefined {
  if (step && step.startedOn <= startedOn && isSameProduct(step.product, newProduct)) return undefined;
  const laterSwitches = replacements.filter((other) => other.startedOn >= startedOn);
  return (laterSwitches.find((other) => other.stepId === stepId) ?? laterSwitches[0])?.startedOn;
}

/** Sets `stoppedOn` on each switch whose product was replaced, paused or deleted before its verdict was final. */
export function markStoppedSwitches(
  switches: readonly SwitchRecord[],
  steps: readonly StepRecord[],
): SwitchRecord[] {
  const stepsById = new Map(steps.map((step) => [step.id, step]));
  const oldestFirst = [...switches].sort((first, second) => first.startedOn.localeCompare(second.startedOn));
  const switchesByOldProduct = groupByOldProduct(oldestFirst);
  return switches.map((productSwitch) => {
    const replacements = (switchesByOldProduct.get(getProductKey(productSwitch.newProduct)) ?? []).filter(
      (other) => other.startedOn !== productSwitch.startedOn || !wasUndone(other, oldestFirst),
    );
    const replacedOn = findReplacementDate(productSwitch, stepsById.get(productSwitch.stepId), replacements);
    const [stoppedOn] = [replacedOn, productSwitch.pausedOn].filter((date) => date !== undefined).sort();
    return stoppedOn && isDuringTrial(stoppedOn, productSwitch)
      ? { ...productSwitch, stoppedOn }
      : productSwitch;
  });
}

/** Returns the running switches to write when their step is paused, deleted (`active` false) or resumed. */
export function listPauseUpdates(
  switches: readonly SwitchRecord[],
  { id, active, product }: Pick<StepRecord, 'id' | 'active' | 'product'>,
  today: LocalDate,
): SwitchRecord[] {
  const runningSwitches = switches.filter((other) => other.stepId === id && isDuringTrial(today, other));
  if (!active) {
    return runningSwitches
      .filter(({ pausedOn }) => pausedOn === undefined)
      .map((productSwitch) => ({ ...productSwitch, pausedOn: today }));
  }
  // A product that was replaced during the pause stays stopped.
  return runningSwitches
    .filter(
      ({ pausedOn, newProduct }) =>
        pausedOn !== undefined && (product === null || isSameProduct(product, newProduct)),
    )
    .map((productSwitch) => ({ ...productSwitch, pausedOn: undefined }));
}
