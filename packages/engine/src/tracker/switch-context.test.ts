import { describe, expect, it } from 'vitest';
import {
  computeAdherence,
  listOverlappingSwitches,
  listVisibleSwitches,
  type SwitchRecord,
} from './switch-context';
import { createSwitch } from './testing/switches';

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** March 15, 2027 is a Monday. */
const serumSwitch: SwitchRecord = { ...createSwitch('2027-03-15'), id: 'serum-switch', stepId: 'serum-step' };

describe('listVisibleSwitches', () => {
  const agingSwitches: SwitchRecord[] = [
    { ...serumSwitch, id: 'aging-metric', targetMetric: 'aging' },
    { ...serumSwitch, id: 'aging-product', newProduct: { ...serumSwitch.newProduct, isAntiAging: true } },
  ];

  it('hides switches that concern aging from a minor', () => {
    expect(listVisibleSwitches([serumSwitch, ...agingSwitches], '13-17')).toEqual([serumSwitch]);
  });

  it('shows switches that concern aging to an adult', () => {
    expect(listVisibleSwitches(agingSwitches, '18-29')).toEqual(agingSwitches);
  });

  it('lists the newest switch first', () => {
    const laterSwitch = { ...serumSwitch, id: 'toner-switch', startedOn: '2027-04-01' };

    expect(listVisibleSwitches([serumSwitch, laterSwitch], '18-29')).toEqual([laterSwitch, serumSwitch]);
  });
});

describe('listOverlappingSwitches', () => {
  it.each([
    ['2027-02-28', 0],
    ['2027-03-01', 1],
    ['2027-04-12', 1],
    ['2027-04-13', 0],
  ])('for another switch on %s returns %i', (startedOn, expectedCount) => {
    const switches = [serumSwitch, { ...serumSwitch, id: 'other', startedOn }];

    expect(listOverlappingSwitches(switches, serumSwitch)).toHaveLength(expectedCount);
  });
});

describe('computeAdherence', () => {
  it('counts no day from the one on which the product was replaced', () => {
    const stoppedSwitch = { ...serumSwitch, stoppedOn: '2027-03-18' };

    expect(computeAdherence([], stoppedSwitch, EVERY_WEEKDAY, '2027-06-01').scheduledDayCount).toBe(3);
  });

  it('counts only done completions of the switched step', () => {
    const completions = [
      { id: '2027-03-15_serum-step', done: true },
      { id: '2027-03-16_serum-step', done: false },
      { id: '2027-03-17_other-step', done: true },
    ];

    expect(computeAdherence(completions, serumSwitch, EVERY_WEEKDAY, '2027-03-18')).toEqual({
      doneDayCount: 1,
      scheduledDayCount: 3,
    });
  });

  it('schedules a weekly step four times in 28 days', () => {
    expect(computeAdherence([], serumSwitch, [1], '2027-06-01').scheduledDayCount).toBe(4);
  });

  it('counts today once the step is done', () => {
    const completions = [{ id: '2027-03-15_serum-step', done: true }];

    expect(computeAdherence(completions, serumSwitch, EVERY_WEEKDAY, '2027-03-15').scheduledDayCount).toBe(1);
  });
});
