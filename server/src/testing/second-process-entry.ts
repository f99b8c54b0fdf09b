import { once } from 'node:events';
import { createDevDependencies, type DevServices } from '../../../dev/server/dev-dependencies';
import { FakeAnalyzer } from '../../../dev/server/fake-analyzer';
import { createServer } from '../create-server';
import { createLogger } from '../logger';
import { TEST_STATE_HEADER, type TestState } from './second-process';

process.once('disconnect', () => process.exit());
const [services] = (await once(process, 'message')) as [DevServices];

let nowMs = Date.now();
const dependencies = createDevDependencies(services, { now: () => new Date(nowMs) }, createLogger('silent'));
const app = await createServer({ ...dependencies, analyzer: new FakeAnalyzer() });
app.addHook('onRequest', (request, _reply, done) => {
  const state = JSON.parse(String(request.headers[TEST_STATE_HEADER])) as TestState;
  nowMs = state.nowMs;
  Object.assign(dependencies.rateLimits, state.rateLimits);
  done();
});

process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
