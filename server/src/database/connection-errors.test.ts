import { expect, it } from 'vitest';
import { isConnectionError } from './connection-errors';

it.each([
  ['ECONNREFUSED', true],
  ['EHOSTUNREACH', true],
  ['57P01', true],
  ['23505', false],
])('for a query whose cause has the code %s returns %s', (code, expectedResult) => {
  const error = new Error('Failed query', { cause: Object.assign(new Error(code), { code }) });

  expect(isConnectionError(error)).toBe(expectedResult);
});
