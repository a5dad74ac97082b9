export const settings = {
  signInHint: 'Like spots and sync your favorites',
  syncedAt: 'Last synced {{time}}',
  syncPending: 'Changes waiting to sync: {{changeCount}}',
  displayName: {
    label: 'Name',
    title: 'Display name',
  },
  language: {
    title: 'Language',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  units: 'Units',
  invalidLength: 'Enter 1 to {{maxLength}} characters.',
  social: {
    title: 'Social network',
    connected: 'Connected',
    notConnected: 'Not connected',
    message: 'Kumoji records only that you connected. It never posts for you, and sharing works either way.',
    connect: 'Connect {{provider}}',
    disconnect: 'Disconnect',
  },
  cache: {
    title: 'Clear cache',
    confirmTitle: 'Clear the cache?',
    confirmMessage: 'The guide will load again. Favorites, saved locations and the offline download stay.',
    confirm: 'Clear',
    cleared: 'Cache cleared',
  },
  signOut: {
    title: 'Sign out',
    confirmTitle: 'Sign out?',
    confirmMessage: 'Your favorites and saved locations will be back when you sign in again.',
    confirm: 'Sign out',
  },
  deleteAccount: {
    title: 'Delete account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'Your likes, favorites and saved locations will be deleted. This can’t be undone.',
    confirm: 'Delete',
    deleted: 'Your account was deleted',
  },
  about: {
    title: 'About and credits',
    version: 'Version {{version}}',
    privacySummary:
      'Kumoji has no ads or analytics. Your position leaves this phone only as a saved location, and only if you sign in. Your photos are never uploaded.',
    privacyNotice: 'Privacy notice',
    creditsTitle: 'Data credits',
    credits: {
      spots: 'Spots and courses',
      map: 'Schematic map',
      artwork: 'Illustrations and Mokumo',
      artworkSource: 'Made for Kumoji. Photos carry their own credits.',
    },
    licenses: 'Open-source licenses',
  },
};
