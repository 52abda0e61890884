import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createApiClient } from '@/api/client';
import * as api from '@/api/generated/sdk.gen';
import type { EmailChange } from '@/api/generated/types.gen';
import { readAccountValue, writeAccountValue } from '@/db/accountValues';
import type { Language } from '@/inspection/types';
import type { Services, StoredSession } from '@/services/types';

import { openWorkspace, type Workspace } from './workspace';

export type SessionState =
  /** `unreadable`: the keychain is locked or the database did not open. Nothing is cleared, and `restore` tries again. */
  | { status: 'loading' | 'unreadable' | 'signedOut'; workspace: null }
  /** `expired`: the server refused the token. The workspace still records photos, and syncs after the next sign-in. */
  | { status: 'signedIn' | 'expired'; workspace: Workspace };

export type Session = ReturnType<typeof createSession>;

const SIGN_OUT_TIMEOUT_MS = 3_000;

export function createSession(services: Services) {
  const { sessionStore, crashReporter } = services;
  const state = createStore<SessionState>(() => ({ status: 'loading', workspace: null }));
  const publicClient = createApiClient(services.apiUrl);
  const runExclusively = pLimit(1);

  async function openSession(storedSession: StoredSession): Promise<void> {
    const workspace = await openWorkspace(services, storedSession, () => {
      runExclusively(() => expireSession(workspace)).catch(crashReporter.reportError);
    });
    state.setState({ status: 'signedIn', workspace });
  }

  async function expireSession(workspace: Workspace): Promise<void> {
    if (state.getState().workspace !== workspace) return;
    state.setState({ status: 'expired', workspace });
    await sessionStore.clear();
  }

  async function endSession(workspace: Workspace, shouldErase: boolean): Promise<void> {
    await sessionStore.clear();
    state.setState({ status: 'signedOut', workspace: null });
    await (shouldErase ? workspace.erase() : workspace.close());
  }

  function startSession(storedSession: StoredSession): Promise<void> {
    return runExclusively(async () => {
      const { workspace: expiredWorkspace } = state.getState();
      if (expiredWorkspace) await endSession(expiredWorkspace, false);
      await sessionStore.write(storedSession);
      await openSession(storedSession);
    });
  }

  return {
    state,
    /** For the routes that need no account. */
    publicClient,

    /** Opens the stored session, with or without a connection. */
    restore: (): Promise<void> =>
      runExclusively(async () => {
        if (!['loading', 'unreadable'].includes(state.getState().status)) return;
        try {
          const storedSession = await sessionStore.read();
          if (storedSession) await openSession(storedSession);
          else state.setState({ status: 'signedOut', workspace: null });
        } catch (error) {
          crashReporter.reportError(error);
          state.setState({ status: 'unreadable', workspace: null });
        }
      }),

    async requestCode(email: string, language: Language): Promise<void> {
      await api.requestCode({ client: publicClient, body: { email, language } });
    },

    async signInWithCode(email: string, code: string): Promise<void> {
      const { data } = await api.verifyCode({ client: publicClient, body: { email, code } });
      await startSession(data);
    },

    /** Does nothing if the user cancels. */
    async signInWithPasskey(): Promise<void> {
      const { data: options } = await api.startPasskeySignIn({ client: publicClient });
      const assertion = await services.passkeys.getAssertion(options);
      if (!assertion) return;
      const { data } = await api.signInWithPasskey({ client: publicClient, body: assertion });
      await startSession(data);
    },

    changeEmail: (workspace: Workspace, change: EmailChange): Promise<void> =>
      runExclusively(async () => {
        const { data: user } = await api.changeEmail({ client: workspace.client, body: change });
        await sessionStore.write({ token: workspace.token, user });
        await workspace.database.write(async (sql) => {
          // The local copy can hold a preference that is not sent yet.
          const localUser = await readAccountValue(sql, 'user');
          await writeAccountValue(sql, 'user', { ...(localUser ?? user), email: user.email });
        });
      }),

    /** Keeps the account's data on this phone if any of it is unsent, and erases it otherwise. */
    signOut: (workspace: Workspace): Promise<void> =>
      runExclusively(async () => {
        const hasUnsentData = await workspace.hasUnsentData();
        // Signing out works offline too: the token is then only forgotten.
        await api.deleteSession({ client: workspace.client, timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
        await endSession(workspace, !hasUnsentData);
      }),

    deleteAccount: (workspace: Workspace): Promise<void> =>
      runExclusively(async () => {
        // Another request of the workspace can get its 401 first, which would abort this one.
        const headers = { Authorization: `Bearer ${workspace.token}` };
        await api.deleteAccount({ client: publicClient, headers });
        await endSession(workspace, true);
      }),
  };
}

const sessions = new WeakMap<Services, Session>();

/** The app and the background task share one session, so that only one of them syncs. */
export function getSession(services: Services): Session {
  const session = sessions.get(services) ?? createSession(services);
  sessions.set(services, session);
  return session;
}
