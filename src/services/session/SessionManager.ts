import { createPublicClient, getData, type ApiClient } from '../../api/client';
import { extractTokens, TokenManager, type Tokens } from '../../api/TokenManager';
import type { Schemas } from '../../api/types';
import type { AppLock } from '../appLock/AppLock';
import { removeRecordingDrafts } from '../RecordingDrafts';
import { createStore, type ReadonlyStore } from '../store';
import type { StoredValue } from '../storedValue';
import {
  getStoredTokens,
  loadDeviceRecord,
  removeUnsentEntries,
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
  /** Increases with each activation, including two activations of the same user. */
  activationCount: number;
  /** The sign-in screens are shown although an account is active. */
  isAddingAccount: boolean;
}

/** The accounts on this device, of which at most one is active. */
export class SessionManager {
  readonly state: ReadonlyStore<SessionState>;
  /** Calls the routes that need no access token. */
  readonly publicClient: ApiClient;
  private readonly stateStore;
  private readonly servicesByUserId = new Map<string, UserServices>();
  private lastTransition: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly dependencies: SessionDependencies,
    record: DeviceRecord,
  ) {
    this.stateStore = createStore<SessionState>({
      record,
      services: null,
      activationCount: 0,
      isAddingAccount: false,
    });
    this.state = this.stateStore;
    this.publicClient = createPublicClient(dependencies.platform.apiUrl);
  }

  /** Activates the last active account from storage alone, so that the app launches offline. */
  static async restore(dependencies: SessionDependencies): Promise<SessionManager> {
    const record = await loadDeviceRecord();
    const manager = new SessionManager(dependencies, record);
    await manager.runTransition(() => manager.restoreAccounts());
    return manager;
  }

  /** Activates a new server session. The user's earlier session and lock PIN are removed. */
  signIn(session: Schemas['AuthSession']): Promise<void> {
    const { user } = session;
    return this.runTransition(async () => {
      const storedTokens = this.getStoredTokens(user.id);
      const previousTokens = await storedTokens.read();
      const tokens = extractTokens(session);
      const services =
        this.servicesByUserId.get(user.id) ?? (await this.startAccount(user.id, tokens));
      services.tokenManager.replaceSession(tokens);
      await storedTokens.write(tokens);
      await services.appLock.removePin();
      await this.updateRecord({
        accounts: [...this.getOtherAccounts(user.id), user],
        lastInstitutionCode: user.institution.code,
      });
      await this.activateAccount(user.id);
      if (previousTokens) this.revokeSession(previousTokens);
    });
  }

  /** The caller verifies the account's lock PIN first. Null opens the sign-in screens. */
  switchAccount(userId: string | null): Promise<void> {
    return this.runTransition(() => this.activateAccount(userId));
  }

  /** Undefined once the account has been signed out. */
  findAppLock(userId: string): AppLock | undefined {
    return this.servicesByUserId.get(userId)?.appLock;
  }

  /** Works offline and never activates another account. Unsent entries stay by default. */
  signOut(userId: string, { discardUnsentEntries = false } = {}): Promise<void> {
    return this.runTransition(async () => {
      const tokens = await this.getStoredTokens(userId).read();
      if (tokens) this.revokeSession(tokens);
      await this.removeAccount(userId, null);
      await removeRecordingDrafts(this.dependencies.platform.files, userId);
      if (discardUnsentEntries) await removeUnsentEntries(this.dependencies.platform, userId);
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
    this.servicesByUserId.forEach((services) => services.dispose());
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

  private async restoreAccounts(): Promise<void> {
    for (const { id } of this.record.accounts) {
      const tokens = await this.getStoredTokens(id).read();
      // A device backup restores AsyncStorage but not the secure store.
      if (tokens) (await this.startAccount(id, tokens)).resume();
      else await this.expireAccount(id);
    }
    if (this.record.activeUserId) await this.activateAccount(this.record.activeUserId);
  }

  private async startAccount(userId: string, tokens: Tokens): Promise<UserServices> {
    const tokenManager = this.createTokenManager(userId, tokens);
    const services = await createUserServices(this.dependencies, userId, tokenManager);
    this.servicesByUserId.set(userId, services);
    return services;
  }

  /** Leaves no account active if `userId` is null or its session has ended. */
  private async activateAccount(userId: string | null): Promise<void> {
    const services = (userId && this.servicesByUserId.get(userId)) || null;
    await services?.activate();
    services?.resume();
    await this.setActiveServices(services, services ? { expiredUser: null } : {});
  }

  private setActiveServices(
    services: UserServices | null,
    recordChanges: Partial<DeviceRecord>,
  ): Promise<void> {
    const { services: previousServices, activationCount } = this.stateStore.getState();
    if (previousServices !== services) previousServices?.deactivate();
    return this.updateRecord(
      { ...recordChanges, activeUserId: services?.userId ?? null },
      { services, activationCount: activationCount + 1, isAddingAccount: false },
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
    this.servicesByUserId.get(userId)?.dispose();
    this.servicesByUserId.delete(userId);
    const recordChanges = { accounts: this.getOtherAccounts(userId), expiredUser };
    if (this.record.activeUserId === userId) await this.setActiveServices(null, recordChanges);
    else await this.updateRecord(recordChanges);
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
