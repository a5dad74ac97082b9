import { Button, Center } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotMessage } from '../ui/mascot-message';
import { NotFoundMessage } from '../ui/not-found-message';
import { Page } from './page';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();

  return (
    <Page title={t('brand.name')}>
      <NotFoundMessage />
    </Page>
  );
}

export function RenderErrorPage(): ReactNode {
  const { t } = useTranslation();

  return (
    <Center component="main" mih="100dvh">
      <MascotMessage
        pose="sleeping"
        title={t('errors.renderFailed')}
        description={t('errors.renderFailedDescription')}
        action={<Button onClick={() => window.location.reload()}>{t('errors.reload')}</Button>}
      />
    </Center>
  );
}
