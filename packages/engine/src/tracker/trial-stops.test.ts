import { describe, expect, it } from 'vitest';
import type { StepRecord } from '../routine/schedule';
import { createOwnProduct, createRoutineStep } from '../routine/testing/routine-fixtures';
import type { SwitchRecord } from './switch-context';
import { createSwitch } from './testing/switches';
import { listPauseUpdates, markStoppedSwitches } from './trial-stops';

/** Day 28 is April 12. */
const OAT_SWITCH: SwitchRecord = { ...createSwitch('2027-03-15', 'Oat wash'), id: 'oat', stepId: 'morning' };

function createRiceSwitch(startedOn: string, stepId = 'morning'): SwitchRecord {
  return {
    ...createSwitch(startedOn, 'Rice wash'),
    id: `rice-${stepId}`,
    stepId,
    oldProduct: OAT_SWITCH.newProduct,
  };
}

function createMorningStep(productName: string, startedOn: string): StepRecord {
  return createRoutineStep({ id: 'morning', product: createOwnProduct(productName), startedOn });
}

function findOatStop(otherSwitches: SwitchRecord[], step: StepRecord) {
  return markStoppedSwitches([OAT_SWITCH, ...otherSwitches], [step])[0]?.stoppedOn;
}

describe('markStoppedSwitches', () => {
  it.each([
    ['2027-03-15', '2027-03-15'],
    ['2027-04-12', '2027-04-12'],
    ['2027-04-13', undefined],
  ])('for a replacement on %s sets %s', (date, expectedDate) => {
    expect(findOatStop([createRiceSwitch(date)], createMorningStep('Rice wash', date))).toBe(expectedDate);
  });

  it('stops a product that the evening step’s switch replaced in both periods', () => {
    const step = createMorningStep('Rice wash', '2027-03-18');

    expect(findOatStop([createRiceSwitch('2027-03-18', 'evening')], step)).toBe('2027-03-18');
  });

  it('continues with a product that was replaced only in the evening', () => {
    const step = createMorningStep('Oat wash', '2027-03-15');

    expect(findOatStop([createRiceSwitch('2027-03-18', 'evening')], step)).toBeUndefined();
  });

  it('keeps a finished verdict when the morning follows the evening months later', () => {
    const switches = [createRiceSwitch('2027-03-18', 'evening'), createRiceSwitch('2027-06-01')];

    expect(findOatStop(switches, createMorningStep('Rice wash', '2027-06-01'))).toBeUndefined();
  });

  it('continues with a product that the member returned to on the same day', () => {
    const step = createMorningStep('Oat wash', '2027-03-15');

    expect(findOatStop([createRiceSwitch('2027-03-15')], step)).toBeUndefined();
  });

  it('keeps the verdict of a product that was put back on the same day, once it is replaced for good', () => {
    const switches = [createRiceSwitch('2027-03-15'), createRiceSwitch('2027-06-01')];

    expect(findOatStop(switches, createMorningStep('Rice wash', '2027-06-01'))).toBeUndefined();
  });

  it('stops a product on the day that its step was paused or deleted', () => {
    expect(markStoppedSwitches([{ ...OAT_SWITCH, pausedOn: '2027-03-17' }], [])[0]?.stoppedOn).toBe(
      '2027-03-17',
    );
  });
});

describe('listPauseUpdates', () => {
  const pausedSwitch = { ...OAT_SWITCH, pausedOn: '2027-03-17' };

  it.each<[string, SwitchRecord, boolean, string, SwitchRecord[]]>([
    ['dates a pause', OAT_SWITCH, false, '2027-03-17', [pausedSwitch]],
    ['keeps the date of an earlier pause', pausedSwitch, false, '2027-03-20', []],
    ['clears a pause on resuming', pausedSwitch, true, '2027-03-20', [OAT_SWITCH]],
    [
      'keeps the pause of a replaced product',
      { ...createRiceSwitch('2027-03-10'), pausedOn: '2027-03-12' },
      true,
      '2027-03-20',
      [],
    ],
    ['leaves a finished trial alone', pausedSwitch, true, '2027-04-13', []],
    ['leaves another step’s switch alone', { ...OAT_SWITCH, stepId: 'evening' }, false, '2027-03-17', []],
  ])('%s', (_, productSwitch, active, today, expectedUpdates) => {
    const step = { id: 'morning', active, product: OAT_SWITCH.newProduct };

    expect(listPauseUpdates([productSwitch], step, today)).toEqual(expectedUpdates);
  });
});
