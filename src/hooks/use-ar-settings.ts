import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import type { ArSettingsState } from '@/store/ar-settings-store';

export function useArSettings(): ArSettingsState {
  return useStore(useStores().arSettings);
}
