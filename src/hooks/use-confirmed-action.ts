import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/device-context';
import { useRequest } from '@/hooks/use-request';
import { useShowError } from '@/hooks/use-show-error';

/** The translation keys that contain `confirmTitle`, `confirmMessage` and `confirm`. */
type DialogKey = 'settings.cache' | 'settings.signOut' | 'settings.deleteAccount' | 'offline.remove';

type ConfirmedAction = { isPending: boolean; startAction: () => void };

/** Runs `action` after the user confirms it in a system dialog. A failure shows a toast. */
export function useConfirmedAction(dialogKey: DialogKey, action: () => void | Promise<void>): ConfirmedAction {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const { isPending, runRequest } = useRequest(useShowError());

  async function confirmAndRun(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t(`${dialogKey}.confirmTitle`),
      message: t(`${dialogKey}.confirmMessage`),
      confirmLabel: t(`${dialogKey}.confirm`),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) runRequest(async () => action());
  }

  return { isPending, startAction: () => void confirmAndRun() };
}
