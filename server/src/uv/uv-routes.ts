import type { RoutePlugin } from '../dependencies';

export const uvRoutes: RoutePlugin = (_app, _dependencies, done) => {
  done();
};
