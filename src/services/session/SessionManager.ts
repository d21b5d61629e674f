import { createPublicClient, getData, type ApiClient } from '../../api/client';
import { extractTokens, TokenManager, type Tokens } from '../../api/TokenManager';
import type { Schemas } from '../../api/types';
import { createStore, type ReadonlyStore } from '../store';
import type { StoredValue } from '../storedValue';
import {
  getStoredTokens,
  loadDeviceRecord,
  removeUserData,
  storedDeviceRecord,
  type DeviceRecord,
} from './sessionStorage';
import { createUserServices, type SessionDependencies, type UserServices } from './userServices';

type CurrentUser = Schemas['CurrentUser'];

export interface SessionState {
  record: DeviceRecord;
  /** Null while no account is active. */
  services: UserServices | null;
  /** The sign-in screens are shown although an account is active. */
  isAddingAccount: boolean;
}

/** The accounts on this device, of which at most one is active. */
export class SessionManager {
  readonly state: ReadonlyStore<SessionState>;
  /** Calls the routes that need no access token. */
  readonly publicClient: ApiClient;
  private readonly stateStore;
  private lastTransition: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly dependencies: SessionDependencies,
    record: DeviceRecord,
  ) {
    this.stateStore = createStore<SessionState>({ record, services: null, isAddingAccount: false });
    this.state = this.stateStore;
    this.publicClient = createPublicClient(dependencies.platform.apiUrl);
  }

  /** Activates the last active account from storage alone, so that the app launches offline. */
  static async restore(dependencies: SessionDependencies): Promise<SessionManager> {
    const record = await loadDeviceRecord();
    const manager = new SessionManager(dependencies, record);
    if (record.activeUserId) await manager.switchAccount(record.activeUserId);
    return manager;
  }

  /** Activates a new server session. An earlier session of the same user is revoked. */
  signIn(session: Schemas['AuthSession']): Promise<void> {
    const { user } = session;
    return this.runTransition(async () => {
      const storedTokens = this.getStoredTokens(user.id);
      const previousTokens = await storedTokens.read();
      await storedTokens.write(extractTokens(session));
      await this.updateRecord({
        accounts: [...this.getOtherAccounts(user.id), user],
        lastInstitutionCode: user.institution.code,
      });
      await this.activateAccount(user.id);
      if (previousTokens) this.revokeSession(previousTokens);
    });
  }

  /** The caller verifies the account's lock PIN first. */
  switchAccount(userId: string): Promise<void> {
    return this.runTransition(() => this.activateAccount(userId));
  }

  /** Works offline, keeps unsent queue entries, and never activates another account. */
  signOut(userId: string): Promise<void> {
    return this.runTransition(async () => {
      const tokens = await this.getStoredTokens(userId).read();
      if (tokens) this.revokeSession(tokens);
      await this.removeAccount(userId, null);
    });
  }

  updateUser(user: CurrentUser): Promise<void> {
    const accounts = this.record.accounts.map((account) =>
      account.id === user.id ? user : account,
    );
    return this.updateRecord({ accounts });
  }

  setAddingAccount(isAddingAccount: boolean): void {
    this.updateState({ isAddingAccount });
  }

  dispose(): void {
    this.stateStore.getState().services?.dispose();
  }

  private get record(): DeviceRecord {
    return this.stateStore.getState().record;
  }

  /** Runs transitions one after another, so that two accounts are never active together. */
  private runTransition(transition: () => Promise<void>): Promise<void> {
    const result = this.lastTransition.then(transition);
    this.lastTransition = result.catch(() => undefined);
    return result;
  }

  private async activateAccount(userId: string): Promise<void> {
    const tokens = await this.getStoredTokens(userId).read();
    // A device backup restores AsyncStorage but not the secure store.
    if (!tokens) return this.expireAccount(userId);

    const tokenManager = this.createTokenManager(userId, tokens);
    const services = await createUserServices(this.dependencies, userId, tokenManager);
    this.stateStore.getState().services?.dispose();
    services.resume();
    await this.updateRecord(
      { activeUserId: userId, expiredUser: null },
      { services, isAddingAccount: false },
    );
  }

  private createTokenManager(userId: string, tokens: Tokens): TokenManager {
    const storedTokens = this.getStoredTokens(userId);
    return new TokenManager({
      tokens,
      requestRefresh: (refreshToken) =>
        getData(this.publicClient.POST('/auth/refresh', { body: { refreshToken } })),
      onRefreshed: async (session) => {
        await storedTokens.write(extractTokens(session));
        await this.updateUser(session.user);
      },
      onRefreshRefused: (refreshToken) =>
        void this.runTransition(async () => {
          // A sign-in or sign-out may have replaced the session while this transition waited.
          const currentTokens = await storedTokens.read();
          if (currentTokens?.refreshToken === refreshToken) await this.expireAccount(userId);
        }),
    });
  }

  private expireAccount(userId: string): Promise<void> {
    const user = this.record.accounts.find((account) => account.id === userId);
    return this.removeAccount(userId, user ?? null);
  }

  private async removeAccount(userId: string, expiredUser: CurrentUser | null): Promise<void> {
    const accounts = this.getOtherAccounts(userId);
    if (this.record.activeUserId === userId) {
      this.stateStore.getState().services?.dispose();
      await this.updateRecord(
        { accounts, expiredUser, activeUserId: null },
        { services: null, isAddingAccount: false },
      );
    } else {
      await this.updateRecord({ accounts, expiredUser });
    }
    await removeUserData(this.dependencies.platform, userId);
  }

  /** If the request fails, the session expires on the server: the device no longer has its token. */
  private revokeSession({ refreshToken }: Tokens): void {
    this.publicClient.POST('/auth/logout', { body: { refreshToken } }).catch(() => undefined);
  }

  private getOtherAccounts(userId: string): CurrentUser[] {
    return this.record.accounts.filter((account) => account.id !== userId);
  }

  private getStoredTokens(userId: string): StoredValue<Tokens> {
    return getStoredTokens(this.dependencies.platform.secureStore, userId);
  }

  /** Publishes both changes as one state, so that a user is never seen with another's services. */
  private updateRecord(
    recordChanges: Partial<DeviceRecord>,
    stateChanges: Partial<SessionState> = {},
  ): Promise<void> {
    const record = { ...this.record, ...recordChanges };
    this.updateState({ ...stateChanges, record });
    return storedDeviceRecord.write(record);
  }

  private updateState(changes: Partial<SessionState>): void {
    this.stateStore.setState({ ...this.stateStore.getState(), ...changes });
  }
}
