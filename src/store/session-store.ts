import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SocialAuthCapability } from '@/device/social-auth';
import { createSerialQueue } from '@/lib/async-tasks';
import { reuseIfEqual } from '@/lib/json';
import type { ApiClient } from '@/services/api-client';
import type { Language, SocialProvider, User } from '@/services/api-types';
import type { Session, SessionStorage } from '@/services/session-storage';

type SessionState = {
  session: Session | null;
  /** Null when the server has no provider configured, and until the first sync after launch. */
  socialProvider: SocialProvider | null;
  requestSignInCode: (email: string) => Promise<void>;
  signIn: (email: string, code: string) => Promise<void>;
  signOut: () => void;
  /** Ends the session on the device without contacting the server. */
  clearSession: () => void;
  updateDisplayName: (displayName: string) => Promise<void>;
  connectSocialAccount: (provider: SocialProvider) => Promise<void>;
  disconnectSocialAccount: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  syncProfile: () => Promise<void>;
  syncSocialProvider: () => Promise<void>;
};

export type SessionStore = StoreApi<SessionState>;

type SessionStoreDependencies = {
  sessionStorage: SessionStorage;
  socialAuth: SocialAuthCapability;
  getApi: () => ApiClient;
  getLanguage: () => Language;
  onAccountDeleted: (userId: string) => void;
};

export function getUserId({ session }: SessionState): string | null {
  return session?.user.id ?? null;
}

export function getToken({ session }: SessionState): string | null {
  return session?.token ?? null;
}

export function createSessionStore(dependencies: SessionStoreDependencies): SessionStore {
  const { sessionStorage, socialAuth, getApi, getLanguage, onAccountDeleted } = dependencies;
  const enqueueTask = createSerialQueue();

  return createStore<SessionState>((set, get) => {
    /** Profile requests run one at a time, so that an older response never overwrites a newer one. */
    async function updateUser(requestUser: (api: ApiClient) => Promise<User>, sentLanguage?: Language): Promise<void> {
      const token = getToken(get());
      if (token === null) return;

      const api = getApi();
      await enqueueTask(async () => {
        const user = await requestUser(api);
        const { session } = get();
        if (session?.token !== token) return;

        const reportedLanguage = sentLanguage ?? session.reportedLanguage;
        const nextSession = reuseIfEqual(session, { ...session, user, reportedLanguage });
        if (nextSession === session) return;
        sessionStorage.writeProfile(nextSession);
        set({ session: nextSession });
      });
    }

    return {
      session: sessionStorage.readSession(),
      socialProvider: null,

      requestSignInCode: (email) => getApi().requestSignInCode(email, getLanguage()),

      signIn: async (email, code) => {
        const { token, user } = await getApi().verifySignInCode(email, code);
        const session = { token, user, reportedLanguage: user.uiLanguage };
        await sessionStorage.writeSession(session);
        set({ session });
      },

      signOut: () => {
        // Signing out must work offline. The device deletes the token either way, and the server expires it.
        getApi()
          .revokeToken()
          .catch(() => undefined);
        get().clearSession();
      },

      clearSession: () => {
        sessionStorage.deleteSession();
        set({ session: null });
      },

      updateDisplayName: (displayName) => updateUser((api) => api.updateProfile({ displayName })),

      connectSocialAccount: async (provider) => {
        const authorization = await socialAuth.requestAuthorization(provider);
        if (authorization) await updateUser((api) => api.putSocialLink(authorization));
      },

      disconnectSocialAccount: () => updateUser((api) => api.deleteSocialLink()),

      deleteAccount: async () => {
        const userId = getUserId(get());
        if (userId === null) return;

        await getApi().deleteAccount();
        get().clearSession();
        onAccountDeleted(userId);
      },

      syncProfile: () => {
        const uiLanguage = getLanguage();
        return get().session?.reportedLanguage === uiLanguage
          ? updateUser((api) => api.getProfile())
          : updateUser((api) => api.updateProfile({ uiLanguage }), uiLanguage);
      },

      syncSocialProvider: async () => {
        const { provider } = await getApi().getSocialProvider();
        set({ socialProvider: reuseIfEqual(get().socialProvider, provider) });
      },
    };
  });
}
