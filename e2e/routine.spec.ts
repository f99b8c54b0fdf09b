import type { Locator, Page } from '@playwright/test';
import { ApiClient } from '../server/src/testing/api-client';
import { expect, test } from './support/fixtures';
import { createRescannedMember } from './support/rescanned-member';
import { pressButton } from './support/page-steps';

const SCANNED_MEMBER = { scans: [{ ageDays: 3 }] };
const DRAG_DISTANCE_PX = 20;

function getSteps(page: Page) {
  return page.getByRole('button', { name: /^Step \d/ });
}

function getCenter(locator: Locator) {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Holds `handle` until the list enlarges its step, which it does once the drag has started. */
async function startDrag(page: Page, handle: Locator): Promise<void> {
  const getWidth = () => handle.evaluate((element) => element.getBoundingClientRect().width);
  await handle.hover();
  const initialWidth = await getWidth();
  await page.mouse.down();
  await expect.poll(getWidth).toBeGreaterThan(initialWidth);
}

test('dragging a step reorders the routine', async ({ page, phone }) => {
  await phone.openAsMember(SCANNED_MEMBER, '/routine?period=AM');
  await expect(getSteps(page)).toHaveCount(3);
  const handles = page.getByTestId('drag-handle');

  await startDrag(page, handles.first());
  const target = await getCenter(handles.nth(1));
  await page.mouse.move(target.x, target.y, { steps: 10 });
  await expect
    .poll(async () => (await getCenter(handles.nth(1))).y)
    .toBeLessThan(target.y - DRAG_DISTANCE_PX);
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Step 1, Moisturize/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Step 2, Cleanse/ })).toBeVisible();
});

test('a product switch with a past date reaches the server', async ({ page, phone, server }) => {
  const { token } = await phone.openAsMember(SCANNED_MEMBER, '/routine?period=AM');
  await getSteps(page).first().click();

  await pressButton(page, 'I switched product');
  await page.getByRole('radio', { name: 'My own product' }).click();
  await page.getByLabel('Product name').fill('Crème lavante');
  await page.getByLabel('Link (optional)').fill('Example.com/creme');
  await page.getByRole('radio', { name: 'Texture' }).click();
  await page.getByRole('button', { name: 'Started on' }).click();
  await page.getByRole('textbox', { name: 'Started on' }).fill('2025-03-10');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save switch');

  await expect
    .poll(() => new ApiClient(server.url, token).pullData('productSwitches'))
    .toMatchObject([
      {
        startedOn: '2025-03-10',
        targetMetric: 'texture',
        newProduct: { name: 'Crème lavante', linkUrl: 'https://example.com/creme' },
      },
    ]);
});

test('a rescan changes only the steps that the member accepts', async ({ page, phone }) => {
  await phone.openAsMember(createRescannedMember(), '/routine?period=AM');
  await pressButton(page, 'Review suggestions');

  await page.getByRole('checkbox', { name: 'sunscreen' }).click();
  await page.getByRole('button', { name: /^Apply \d changes/ }).click();

  await expect(getSteps(page)).toContainText(['milk cleanser', 'cream', 'Matte gel sunscreen']);
});
