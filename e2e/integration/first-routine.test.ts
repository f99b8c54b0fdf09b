import { generateRoutine } from '@tonelle/engine/routine/generate-routine';
import { createRoutineMember } from '@tonelle/engine/routine/testing/routine-fixtures';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createDemoMember } from '../../dev/demo/demo-member';
import { FakeAnalyzer } from '../../dev/server/fake-analyzer';
import { startDevServer, type DevServer } from '../../dev/server/start-dev-server';
import { SimulatedDevice } from './testing/simulated-device';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer({ analyzer: new FakeAnalyzer() });
});
afterAll(() => server.stop());

async function saveFirstRoutine(device: SimulatedDevice, userId: string, startedOn: string) {
  const steps = generateRoutine({ userId, member: createRoutineMember(), products: [], startedOn });
  for (const step of steps) await device.records.save('routineSteps', step.id, step, 'generated');
  return steps;
}

it('keeps one device’s edits when a second device generates the first routine later', async () => {
  const session = await createDemoMember(server);
  const phone = await SimulatedDevice.start(server.url, session);
  const tablet = await SimulatedDevice.start(server.url, session);
  for (const step of await saveFirstRoutine(phone, session.userId, '2027-06-11')) {
    if (step.category === 'cleanser') await phone.records.delete('routineSteps', step.id);
    if (step.category === 'sunscreen')
      await phone.records.save('routineSteps', step.id, { ...step, title: 'SPF' });
  }
  await phone.synchronize();

  await saveFirstRoutine(tablet, session.userId, '2027-06-12');
  await tablet.synchronize();
  await phone.synchronize();

  for (const device of [phone, tablet]) {
    expect(Object.values(device.getStepTitles()).sort()).toEqual(['Moisturize', 'Moisturize', 'SPF']);
  }
});
