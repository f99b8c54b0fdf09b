import { createRoutineStep } from '@tonelle/engine/routine/testing/routine-fixtures';
import { createSwitch } from '@tonelle/engine/tracker/testing/switches';
import { createTestDevice, startTestMember } from '../../testing/test-device';

const STEP = createRoutineStep();
const SWITCH_ID = '00000000-0000-4000-8000-0000000000d1';
const SETTLE_MS = 11_000;

async function startDeletion() {
  const device = createTestDevice();
  device.api.putRecord('routineSteps', STEP.id, STEP);
  device.api.putRecord('productSwitches', SWITCH_ID, { ...createSwitch('2027-06-09'), stepId: STEP.id });
  const testMember = await startTestMember(device);
  testMember.member.stepDeletions.scheduleDeletion(STEP.id);
  await jest.advanceTimersByTimeAsync(6000);
  return { device, ...testMember };
}

it('deletes the step after the undo window', async () => {
  const { device } = await startDeletion();

  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(device.api.findRecord('routineSteps', STEP.id)).toBeNull();
});

it('stops the running trial of a deleted step', async () => {
  const { device } = await startDeletion();

  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(device.api.findRecord('productSwitches', SWITCH_ID)).toMatchObject({ pausedOn: '2027-06-11' });
});

it('keeps the step when the deletion is canceled', async () => {
  const { device, member } = await startDeletion();

  member.stepDeletions.cancelDeletion(STEP.id);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(device.api.findRecord('routineSteps', STEP.id)).toEqual(STEP);
});

it('deletes the step at the next start when the app is killed within the window', async () => {
  const { device, session } = await startDeletion();

  session.stop();
  await startTestMember(device);

  expect(device.api.findRecord('routineSteps', STEP.id)).toBeNull();
});
