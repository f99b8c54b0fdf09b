import { EMPTY_SCAN_DRAFT, isScanUnfinished } from './scan-draft';

const CAPTURES = { skin: { captureId: '00000000-0000-4000-8000-0000000000c1', key: null } };

describe('isScanUnfinished', () => {
  it.each([
    ['analysis_error', true],
    ['low_confidence', false],
  ] as const)('for a scan that failed with %s returns %s', (errorCode, expectedResult) => {
    expect(isScanUnfinished({ ...EMPTY_SCAN_DRAFT, captures: CAPTURES, status: 'failed', errorCode })).toBe(
      expectedResult,
    );
  });
});
