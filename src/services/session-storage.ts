import type { SecureStorageCapability } from '@/device/secure-storage';
import type { StorageCapability } from '@/device/storage';
import { isRecord } from '@/lib/json';
import type { Language, User } from '@/services/api-types';
import { createPersistedValue } from '@/services/persisted-value';

const TOKEN_KEY = 'session-token';

type Profile = {
  user: User;
  /** The `uiLanguage` that this device last sent. Two devices with different languages would otherwise alternate. */
  reportedLanguage: Language;
};

export type Session = Profile & { token: string };

export type SessionStorage = {
  readSession: () => Session | null;
  writeSession: (session: Session) => Promise<void>;
  writeProfile: (profile: Profile) => void;
  deleteSession: () => void;
};

function isProfile(value: unknown): value is Profile {
  return isRecord(value) && isRecord(value.user) && typeof value.user.id === 'string';
}

/** Keeps the token in secure storage and the profile in MMKV. A session exists only while both are present. */
export function createSessionStorage(
  storage: StorageCapability,
  secureStorage: SecureStorageCapability,
): SessionStorage {
  const persistedProfile = createPersistedValue({ storage, key: 'session-profile', version: 1, isValid: isProfile });

  function readToken(): string | null {
    try {
      return secureStorage.getItem(TOKEN_KEY);
    } catch {
      // Android throws when the keystore can no longer decrypt the value.
      return null;
    }
  }

  function writeProfile({ user, reportedLanguage }: Profile): void {
    persistedProfile.write({ user, reportedLanguage });
  }

  function deleteSession(): void {
    persistedProfile.remove();
    // A token without a profile is never used, and the next launch deletes it again.
    secureStorage.deleteItem(TOKEN_KEY).catch(() => undefined);
  }

  return {
    readSession: () => {
      const profile = persistedProfile.read();
      const token = profile && readToken();
      if (profile && token) return { ...profile, token };

      // The iOS keychain keeps the token across a reinstall.
      deleteSession();
      return null;
    },
    writeSession: async (session) => {
      await secureStorage.setItem(TOKEN_KEY, session.token);
      writeProfile(session);
    },
    writeProfile,
    deleteSession,
  };
}
