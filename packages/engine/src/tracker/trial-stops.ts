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
  const laterSwitches = replacements
    .filter((other) => other.startedOn >= startedOn)
    .sort((first, second) => first.startedOn.localeCompare(second.startedOn));
  return (laterSwitches.find((other) => other.stepId === stepId) ?? laterSwitches[0])?.startedOn;
}

/** Sets `stoppedOn` on each switch whose product was replaced, paused or deleted before its verdict was final. */
export function markStoppedSwitches(
  switches: readonly SwitchRecord[],
  steps: readonly StepRecord[],
): SwitchRecord[] {
  const stepsById = new Map(steps.map((step) => [step.id, step]));
  const switchesByOldProduct = groupByOldProduct(switches);
  return switches.map((productSwitch) => {
    const replacements = switchesByOldProduct.get(getProductKey(productSwitch.newProduct)) ?? [];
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
  { id, active }: Pick<StepRecord, 'id' | 'active'>,
  today: LocalDate,
): SwitchRecord[] {
  return switches
    .filter((productSwitch) => productSwitch.stepId === id && isDuringTrial(today, productSwitch))
    .filter(({ pausedOn }) => (active ? pausedOn !== undefined : pausedOn === undefined))
    .map((productSwitch) => ({ ...productSwitch, pausedOn: active ? undefined : today }));
}
