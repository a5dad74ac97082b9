import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { MascotMessage } from './mascot-message';

export function NotFoundMessage(): ReactNode {
  const { t } = useTranslation();

  return (
    <MascotMessage
      pose="sleeping"
      title={t('errors.notFound')}
      description={t('errors.notFoundDescription')}
      action={
        <Button component={Link} to="/">
          {t('errors.openDashboard')}
        </Button>
      }
    />
  );
}
