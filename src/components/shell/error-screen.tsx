import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

/** Replaces a screen that threw while rendering. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        pose="error"
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
