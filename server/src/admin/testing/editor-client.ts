import type { ContentPage, ContentRecord } from '@tonelle/engine/admin/api';
import type { ContentItem, ContentKind } from '@tonelle/engine/schemas/content';
import type { LightMyRequestResponse } from 'fastify';
import type { TestServer } from '../../testing/test-server';
import type { TestUser } from '../../testing/test-users';

/** Calls the admin API as one user. */
export class EditorClient {
  constructor(
    private readonly server: Pick<TestServer, 'app'>,
    readonly user: TestUser,
  ) {}

  get(path: string): Promise<LightMyRequestResponse> {
    return this.server.app.inject({ url: `/admin/api/${path}`, headers: this.user.headers });
  }

  post(path: string, payload: object, headers: Record<string, string> = {}): Promise<LightMyRequestResponse> {
    const url = `/admin/api/${path}`;
    return this.server.app.inject({
      method: 'POST',
      url,
      payload,
      headers: { ...this.user.headers, ...headers },
    });
  }

  saveItem(
    kind: ContentKind,
    item: ContentItem,
    baseVersion: number | null = null,
  ): Promise<LightMyRequestResponse> {
    return this.post(`${kind}/save`, { item, baseVersion });
  }

  async readRecord(kind: ContentKind, id: string): Promise<ContentRecord> {
    return (await this.get(`${kind}/items/${id}`)).json();
  }

  async listIds(kind: ContentKind, query = ''): Promise<string[]> {
    const page = (await this.get(`${kind}?${query}`)).json<ContentPage>();
    return page.records.map((record) => record.item.id);
  }
}
