import type { RoutePlugin } from '../dependencies';

export const picksRoutes: RoutePlugin = (_app, _dependencies, done) => {
  done();
};
