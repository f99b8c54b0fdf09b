import type { RoutePlugin } from '../dependencies';

export const adminRoutes: RoutePlugin = (_app, _dependencies, done) => {
  done();
};
