import { accountSchema, type Account, type Session } from '@tonelle/engine/schemas/api';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../platform/adapters';
import { transferAccountData } from './account-transfer';
import { ApiClient, type ApiFailure } from './api/api-client';
import { startMemberServices, type MemberServices } from './member-services';
import { ACCOUNT_KEY, getTokenKey } from './storage/device-keys';
import { loadPersistedValue, type PersistedValue } from './storage/persisted-value';

const SIGN_OUT_TIMEOUT_MS = 3000;

interface SessionState {
  member: MemberServices | null;
  /** The server refused the token. Local data stays readable and the queue is held until the next sign-in. */
  isExpired: boolean;
}

/**
 * Tracks who is signed in. The account in the key-value store is authoritative: on iOS the token
 * outlives a reinstall, and reading it can fail while the phone is locked.
 */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ member: null, isExpired: false }));
  private stopController = new AbortController();

  private constructor(
    private readonly adapters: Adapters,
    readonly account: PersistedValue<Account | null>,
    private readonly reportProblem: (message: string) => void,
  ) {}

  /** Restores the stored session without using the network. */
  static async load(adapters: Adapters, reportProblem: (message: string) => void): Promise<SessionManager> {
    const account = await loadPersistedValue(
      adapters.keyValueStore,
      ACCOUNT_KEY,
      accountSchema.nullable(),
      null,
    );
    const manager = new SessionManager(adapters, account, reportProblem);
    const userId = account.get()?.userId;
    if (userId !== undefined) await manager.startMember(userId);
    return manager;
  }

  /** Another account's data stays on the phone, with its queue, until that member signs in again. */
  async signIn({ token, previousAccountStatus, ...account }: Session): Promise<void> {
    const { member: previousMember } = this.store.getState();
    const hasSameEmail = account.email !== null && account.email === this.account.get()?.email;
    if (previousMember !== null && previousAccountStatus === 'lost') {
      await transferAccountData(previousMember, account.userId);
    }
    await this.adapters.secretStore.set(getTokenKey(account.userId), token);
    await this.account.set(account);
    if (previousMember?.userId === account.userId) {
      this.store.setState({ isExpired: false });
      void previousMember.sync.run();
      return;
    }

    await this.startMember(account.userId);
    if (previousMember !== null && previousAccountStatus !== undefined) {
      await this.eraseStoredData(previousMember);
    }
    if (hasSameEmail && previousAccountStatus !== 'lost') {
      this.reportProblem('Your earlier account no longer exists, so this is a fresh start.');
    }
  }

  /** Revokes the session if the API is reachable, and erases the member's data, unsent changes included. */
  async signOut(): Promise<void> {
    await this.store
      .getState()
      .member?.api.request('DELETE', '/auth/session', () => null, { timeoutMs: SIGN_OUT_TIMEOUT_MS });
    await this.eraseMember();
  }

  /** Deletes the account on the server and then on this phone. Resolves with null on success. */
  async deleteAccount(): Promise<ApiFailure | null> {
    const result = await this.store.getState().member?.api.request('DELETE', '/me', () => null);
    if (result?.ok === false) return result.failure;
    await this.eraseMember();
    return null;
  }

  /** Ends the member's timers and subscriptions, and leaves storage as it is. */
  stop(): void {
    this.stopController.abort();
  }

  private async startMember(userId: string): Promise<void> {
    const { adapters, reportProblem } = this;
    this.stop();
    this.stopController = new AbortController();
    const stopSignal = this.stopController.signal;
    const getToken = (): Promise<string | null> => adapters.secretStore.get(getTokenKey(userId));

    const handleUnauthorized = async (code: string, rejectedToken: string | null): Promise<void> => {
      const currentToken = await getToken().catch(() => rejectedToken);
      if (stopSignal.aborted || rejectedToken !== currentToken) return;
      if (code === 'account_deleted') {
        await this.eraseMember();
        reportProblem('This account was deleted, so its data was removed from this phone.');
      } else {
        this.store.setState({ isExpired: true });
      }
    };
    const api = new ApiClient(adapters, {
      getToken,
      onUnauthorized: (code, token) => void handleUnauthorized(code, token),
    });
    const member = await startMemberServices({ userId, adapters, api, stopSignal, reportProblem });
    this.store.setState({ member, isExpired: false });
  }

  private async eraseStoredData({ storage, userId }: MemberServices): Promise<void> {
    await storage.erase();
    await this.adapters.secretStore.remove(getTokenKey(userId));
  }

  /** The account is cleared last, so an interrupted erase leaves no data without an owner. */
  private async eraseMember(): Promise<void> {
    const { member } = this.store.getState();
    if (member === null) return;
    this.stop();
    await this.adapters.notifications.replaceScheduled([]);
    await this.eraseStoredData(member);
    await this.account.set(null);
    this.store.setState({ member: null, isExpired: false });
  }
}
