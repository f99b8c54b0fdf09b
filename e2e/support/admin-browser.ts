import { expect, type Locator, type Page } from '@playwright/test';
import { getVideoFixturePath } from '@tonelle/engine/admin/testing/video-fixtures';
import type { EditorClient } from '@tonelle/server/admin/testing/editor-client';
import type { DevServer } from '../../dev/server/start-dev-server';
import { pressButton } from './page-steps';

/** An editor's browser on the built admin page. `api` acts as the same editor in another window. */
export class AdminBrowser {
  constructor(
    readonly page: Page,
    readonly api: EditorClient,
    private readonly server: DevServer,
  ) {}

  async openPath(path: string): Promise<void> {
    await this.page.goto(`${this.server.url}/admin${path}`);
  }

  /** Completes the sign-in form that is on screen, with the code that the server emails. */
  async signIn(email = this.api.user.email): Promise<void> {
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await pressButton(this.page, 'Email me a code');
    await this.page.getByLabel('Sign-in code').fill(await this.server.inbox.waitForCode(email));
    await pressButton(this.page, 'Sign in');
  }

  async openAsEditor(path: string): Promise<void> {
    await this.openPath(path);
    await this.signIn();
    await expect(this.page.getByRole('banner')).toBeVisible();
  }

  getCard(title: string): Locator {
    return this.page.getByRole('region', { name: title, exact: true });
  }

  async chooseOption(label: string, option: string): Promise<void> {
    await this.page.getByRole('combobox', { name: label, exact: true }).click();
    await this.page.getByRole('option', { name: option, exact: true }).click();
  }

  async chooseChip(label: string): Promise<void> {
    await this.page.locator('label').getByText(label, { exact: true }).click();
  }

  /** Fills a new form's first step, and adds one for each further heading. */
  async writeSteps(headings: string[]): Promise<void> {
    for (const [index, heading] of headings.entries()) {
      if (index > 0) await pressButton(this.page, 'Add step');
      await this.page.getByLabel('Heading').nth(index).fill(heading);
      await this.page.getByLabel('Instructions').nth(index).fill('Use a light hand.');
    }
  }

  async chooseVideo(fixtureName: string): Promise<void> {
    await this.getCard('Video').locator('input[type=file]').setInputFiles(getVideoFixturePath(fixtureName));
  }

  async chooseCsvFile(text: string, encoding: BufferEncoding = 'utf8'): Promise<void> {
    const file = { name: 'range.csv', mimeType: 'text/csv', buffer: Buffer.from(text, encoding) };
    await this.page.locator('input[type=file]').setInputFiles(file);
  }

  async expectText(text: string): Promise<void> {
    await expect(this.page.getByText(text).first()).toBeVisible();
  }
}
