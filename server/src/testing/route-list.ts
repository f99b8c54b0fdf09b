import type { TestServer } from './test-server';

/** Returns every documented route, so that a table-driven test covers a new one without an edit. */
export function listRoutes({ app }: TestServer): { method: string; path: string }[] {
  return Object.entries<object | undefined>(app.swagger().paths ?? {}).flatMap(([path, operations = {}]) =>
    Object.keys(operations)
      .filter((method) => method !== 'head')
      .map((method) => ({ method: method.toUpperCase(), path })),
  );
}
