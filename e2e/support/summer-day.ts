import type { Page } from '@playwright/test';
import type { DevServer } from '../../dev/server/start-dev-server';

/** A Friday. */
export const SUMMER_DATE = '2027-06-11';

export const MUNICH_TIME_ZONE = 'Europe/Berlin';

/** Options for `test.use`: a phone in Munich that shares its position. */
export const MUNICH_PHONE = {
  geolocation: { latitude: 48.137, longitude: 11.575 },
  permissions: ['geolocation'],
};

export function getSummerTime(clockTime: string): Date {
  return new Date(`${SUMMER_DATE}T${clockTime}:00+02:00`);
}

/** Sets the clocks of the phone and the server to `clockTime` in Munich on `SUMMER_DATE`. Both keep running. */
export async function setSummerTime(page: Page, server: DevServer, clockTime: string): Promise<void> {
  const time = getSummerTime(clockTime);
  server.clock.setTime(time);
  await page.clock.setSystemTime(time);
}
