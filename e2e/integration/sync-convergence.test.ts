import type { Session } from '@tonelle/engine/schemas/api';
import { it } from '@tonelle/server/testing/server-test';
import type { TestServer } from '@tonelle/server/testing/test-server';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createDemoMember } from '../../dev/demo/demo-member';
import { TEST_STEP } from '../../src/testing/test-records';
import { SimulatedDevice } from './testing/simulated-device';

const HOUR_MS = 3_600_000;
const STEP_IDS = [1, 2, 3, 4].map((index) => `00000000-0000-4000-8000-00000000000${index}`);

const deviceIndex = fc.constantFrom(0, 1);
const stepId = fc.constantFrom(...STEP_IDS);
const actionArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.record({ type: fc.constant('rename'), deviceIndex, stepId }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('delete'), deviceIndex, stepId }) },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('synchronize'),
      deviceIndex,
      faults: fc.array(fc.constantFrom('none', 'lost_request', 'lost_response'), { maxLength: 2 }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('redeliver'), deviceIndex, requestIndex: fc.nat(20) }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('restart'), deviceIndex }) },
);
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function startDevice(server: TestServer, session: Session, clockErrorMs: number) {
  return SimulatedDevice.start(server.url, session, () => server.clock.now().getTime() + clockErrorMs);
}

async function applyAction(device: SimulatedDevice, action: Action, title: string) {
  switch (action.type) {
    case 'rename':
      return device.records.save('routineSteps', action.stepId, { ...TEST_STEP, title });
    case 'delete':
      return device.records.delete('routineSteps', action.stepId);
    case 'synchronize':
      return device.synchronize(action.faults);
    case 'redeliver':
      return device.redeliverPush(action.requestIndex);
    case 'restart':
      return device.restart();
  }
}

/** Each step ends with the title of its latest rename, unless any action deleted it. */
function getExpectedTitles(actions: Action[]) {
  const deletedIds = actions.flatMap((action) => (action.type === 'delete' ? action.stepId : []));
  return Object.fromEntries(
    actions.flatMap((action, index) =>
      action.type === 'rename' && !deletedIds.includes(action.stepId)
        ? [[action.stepId, `Edit ${index}`]]
        : [],
    ),
  );
}

it('converges two devices with wrong clocks on each record’s latest edit, whatever the network does', async ({
  server,
}) => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 15, maxLength: 40 }),
    async (actions) => {
      const session = await createDemoMember(server);
      const devices = [
        await startDevice(server, session, HOUR_MS),
        await startDevice(server, session, -HOUR_MS),
      ] as const;

      for (const [index, action] of actions.entries()) {
        server.clock.advanceTime({ minutes: 1 });
        await applyAction(devices[action.deviceIndex], action, `Edit ${index}`);
      }
      for (const device of [...devices, ...devices]) await device.synchronize();

      const expectedTitles = getExpectedTitles(actions);
      expect(devices.map((device) => device.getStepTitles())).toEqual([expectedTitles, expectedTitles]);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 30 });
});
