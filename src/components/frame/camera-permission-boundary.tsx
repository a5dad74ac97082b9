import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraLayout } from '@/components/frame/camera-layout';
import { PermissionNotice } from '@/components/ui/permission-notice';
import { useDevice } from '@/device/device-context';
import { usePermission } from '@/hooks/use-permission';

/** Renders `children` once the camera permission is granted, and an explanation until then. */
export function CameraPermissionBoundary({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(useDevice().camera);

  if (status === 'granted') return children;

  return (
    <CameraLayout title={t('frame.title')}>
      {status !== 'checking' && (
        <PermissionNotice
          status={status}
          pose="camera"
          title={t(`frame.permission.${status}.title`)}
          message={t(`frame.permission.${status}.message`)}
          onRequest={() => void requestPermission()}
        />
      )}
    </CameraLayout>
  );
}
