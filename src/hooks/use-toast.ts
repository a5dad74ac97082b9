import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import type { Toast } from '@/store/toast-store';

export function useShowToast(): (toast: Toast) => void {
  return useStore(useStores().toast, (state) => state.showToast);
}
