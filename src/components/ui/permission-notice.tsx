import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { MascotPose } from '@/components/ui/mascot';
import { useDevice } from '@/device/device-context';

type PermissionNoticeProps = PropsWithChildren<{
  status: 'undetermined' | 'denied';
  pose: MascotPose;
  title: string;
  message: string;
  onRequest: () => void;
}>;

/** Explains why a screen needs a permission. Its button prompts for it or, after a denial, opens the system settings. */
export function PermissionNotice({ status, onRequest, ...content }: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();

  const action =
    status === 'denied'
      ? { label: t('common.openSettings'), onPress: () => void links.openSettings() }
      : { label: t('common.continue'), onPress: onRequest };

  return <EmptyState {...content} action={action} />;
}
