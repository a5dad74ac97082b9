import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { PermissionNotice } from '@/components/ui/permission-notice';
import { Screen } from '@/components/ui/screen';
import { useArAccess } from '@/hooks/use-ar-access';

type AccessBoundaryProps = PropsWithChildren<{ isCameraRequired: boolean }>;

/** Renders `children` once the viewer has its permissions, and an explanation with the next step until then. */
export function AccessBoundary({ isCameraRequired, children }: AccessBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { status, requestAccess } = useArAccess(isCameraRequired);

  if (status === 'granted') return children;
  if (status === 'checking') return null;

  const content = {
    pose: status === 'cameraDenied' ? 'camera' : 'searching',
    title: t(`ar.access.${status}.title`),
    message: t(`ar.access.${status}.message`),
  } as const;

  return (
    <Screen>
      {status === 'servicesOff' ? (
        <EmptyState {...content} action={{ label: t('common.retry'), onPress: () => void requestAccess() }} />
      ) : (
        <PermissionNotice
          {...content}
          status={status === 'undetermined' ? status : 'denied'}
          onRequest={() => void requestAccess()}
        />
      )}
    </Screen>
  );
}
