import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { AppleClientSettings } from '@tonelle/server/apple/apple-client';
import type { Clock } from '@tonelle/server/clock';
import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify } from 'jose';
import { LOCAL_CLIENT_ID } from './local-identity-issuer';
import { listenOnLoopback } from './loopback';

const TEAM_ID = 'LOCALTEAM1';
const KEY_ID = 'LOCALKEY01';
const CODE_LIFETIME_MINUTES = 5;

interface LocalAppleGrant {
  code: string;
  codeExpiresAt: Date;
  refreshToken: string;
  status: 'issued' | 'exchanged' | 'revoked';
}

export interface LocalAppleApi {
  settings: AppleClientSettings;
  /** Returns a person's authorization of the app. Requests update its `status`. */
  issueGrant: () => LocalAppleGrant;
  /** While it is not available, every request gets 503. */
  setAvailable: (isAvailable: boolean) => void;
  getRequestCount: () => number;
  stop: () => Promise<void>;
}

interface ApiResponse {
  status: number;
  body?: object;
}

function createErrorResponse(error: string): ApiResponse {
  return { status: 400, body: { error } };
}

/** Stands in for `/auth/token` and `/auth/revoke` of the Sign in with Apple REST API, as Apple documents them. */
export async function startLocalAppleApi(clock: Clock): Promise<LocalAppleApi> {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const grants: LocalAppleGrant[] = [];
  let isAvailable = true;
  let requestCount = 0;

  async function isValidClient(form: URLSearchParams): Promise<boolean> {
    const clientSecret = await jwtVerify(form.get('client_secret') ?? '', publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: LOCAL_CLIENT_ID,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
      currentDate: clock.now(),
    }).catch(() => null);
    return clientSecret?.protectedHeader.kid === KEY_ID && form.get('client_id') === LOCAL_CLIENT_ID;
  }

  function exchangeCode(form: URLSearchParams): ApiResponse {
    if (form.get('grant_type') !== 'authorization_code') return createErrorResponse('unsupported_grant_type');
    const grant = grants.find(({ code }) => code === form.get('code'));
    if (grant?.status !== 'issued' || grant.codeExpiresAt < clock.now()) {
      return createErrorResponse('invalid_grant');
    }
    grant.status = 'exchanged';
    const accessToken = { access_token: randomUUID(), token_type: 'Bearer', expires_in: 3600 };
    return { status: 200, body: { ...accessToken, refresh_token: grant.refreshToken } };
  }

  function revokeToken(form: URLSearchParams): ApiResponse {
    const grant = grants.find(({ refreshToken }) => refreshToken === form.get('token'));
    if (grant !== undefined) grant.status = 'revoked';
    return { status: 200 };
  }

  async function handleRequest(request: IncomingMessage): Promise<ApiResponse> {
    const form = new URLSearchParams(await text(request));
    requestCount += 1;
    if (!isAvailable) return { status: 503 };
    const isForm = request.headers['content-type']?.startsWith('application/x-www-form-urlencoded');
    if (request.method !== 'POST' || !isForm) return createErrorResponse('invalid_request');
    if (!(await isValidClient(form))) return createErrorResponse('invalid_client');
    if (request.url === '/auth/token') return exchangeCode(form);
    return request.url === '/auth/revoke' ? revokeToken(form) : { status: 404 };
  }

  const server = createServer((request, response) => {
    void handleRequest(request).then(({ status, body }) => {
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    });
  });
  const port = await listenOnLoopback(server);

  return {
    settings: {
      apiUrl: `http://127.0.0.1:${port}`,
      teamId: TEAM_ID,
      keyId: KEY_ID,
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
    issueGrant: () => {
      const grant: LocalAppleGrant = {
        code: randomUUID(),
        codeExpiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
        refreshToken: randomUUID(),
        status: 'issued',
      };
      grants.push(grant);
      return grant;
    },
    setAvailable: (newIsAvailable) => {
      isAvailable = newIsAvailable;
    },
    getRequestCount: () => requestCount,
    stop: async () => {
      await once(server.close(), 'close');
    },
  };
}
