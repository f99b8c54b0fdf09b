import type { Page } from '@playwright/test';
import type { Session } from '@tonelle/engine/schemas/api';
import { createDemoMember, type DemoMemberOptions } from '../../dev/demo/demo-member';
import { API_URL_KEY, getSecretKey } from '../../dev/mobile/preview-settings';
import type { DevServer } from '../../dev/server/start-dev-server';
import { ACCOUNT_KEY, getTokenKey } from '../../src/services/storage/device-keys';

/** The browser preview as a member's phone, connected to `server`. */
export class PreviewPhone {
  constructor(
    private readonly page: Page,
    private readonly server: DevServer,
  ) {}

  /** Opens the app for the first time. `entries` are written to localStorage once, not on each reload. */
  async open(path = '/', entries: Record<string, string> = {}): Promise<void> {
    await this.page.addInitScript(
      ({ apiUrlKey, apiUrl, initialEntries }) => {
        if (localStorage.getItem(apiUrlKey) !== null) return;
        localStorage.setItem(apiUrlKey, apiUrl);
        for (const [key, value] of Object.entries(initialEntries)) localStorage.setItem(key, value);
      },
      { apiUrlKey: API_URL_KEY, apiUrl: this.server.url, initialEntries: entries },
    );
    await this.page.goto(path);
  }

  /** Creates a member on the server and opens the app signed in as that member. */
  async openAsMember(
    options: DemoMemberOptions = {},
    path = '/',
    entries: Record<string, string> = {},
  ): Promise<Session> {
    const session = await createDemoMember(this.server, options);
    const { token, ...account } = session;
    await this.open(path, {
      ...entries,
      [ACCOUNT_KEY]: JSON.stringify(account),
      [getSecretKey(getTokenKey(account.userId))]: token,
    });
    return session;
  }

  /** Goes from the welcome screen to the code field. */
  async requestCode(email: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Continue with email' }).click();
    await this.page.getByLabel('Email address').fill(email);
    await this.page.getByRole('button', { name: 'Send code' }).click();
  }

  /** Signs in from the welcome screen with the code that the server emails. */
  async signIn(email: string): Promise<void> {
    await this.requestCode(email);
    await this.page.getByLabel('Six-digit code').fill(await this.server.inbox.waitForCode(email));
  }

  /** Blocks the API only, so that `page.reload()` still restarts the app. */
  async goOffline(): Promise<void> {
    await this.page.route(`${this.server.url}/**`, (route) => route.abort('internetdisconnected'));
    await this.page.evaluate(() => window.dispatchEvent(new Event('offline')));
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(`${this.server.url}/**`);
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Presses the shutter once the fake camera delivers frames, which can be after `onCameraReady`. */
  async takePhoto(): Promise<void> {
    await this.page.waitForFunction(
      () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
    );
    await this.page.getByRole('button', { name: 'Take photo' }).click();
  }

  async choosePhoto(jpeg: Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.page.getByRole('button', { name: 'Choose from gallery' }).click();
    await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
  }
}
