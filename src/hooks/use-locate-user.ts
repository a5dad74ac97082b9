import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/device-context';
import { usePositionTracking } from '@/hooks/use-position';
import { useStores } from '@/hooks/use-stores';
import { useShowToast } from '@/hooks/use-toast';
import type { Coordinates } from '@/lib/geo';
import { isInsideRegion } from '@/lib/region';
import type { PositionStatus, PositionStore } from '@/store/position-store';

type SettledStatus = Exclude<PositionStatus, 'checking' | 'locating'>;

function waitForSettledStatus(store: PositionStore): Promise<SettledStatus> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfSettled);
    resolveIfSettled();

    function resolveIfSettled(): void {
      const { status } = store.getState();
      if (status === 'checking' || status === 'locating') return;
      unsubscribe();
      resolve(status);
    }
  });
}

/**
 * Returns a function that resolves to the user's position in the region, prompting for permission if needed.
 * When there is no such position, it shows the reason in a toast and resolves to null.
 */
export function useLocateUser(): () => Promise<Coordinates | null> {
  const { t } = useTranslation();
  const { links } = useDevice();
  const store = useStores().position;
  const { requestPermission } = usePositionTracking();
  const showToast = useShowToast();

  return async () => {
    if (!store.getState().position) await requestPermission();
    const status = await waitForSettledStatus(store);
    const { position } = store.getState();
    if (position && isInsideRegion(position)) return position;

    const reason = status === 'available' ? 'outsideRegion' : status;
    const settingsAction = { label: t('common.openSettings'), onPress: () => void links.openSettings() };
    showToast({
      message: t(`common.location.${reason}`, { fallbackMessage: '' }).trim(),
      action: reason === 'denied' ? settingsAction : undefined,
    });
    return null;
  };
}
