import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/ui/back-button';
import { CatalogBoundary } from '@/components/ui/catalog-boundary';
import { EmptyState } from '@/components/ui/empty-state';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';

/** For an unknown route, or an item that is not in the catalog. On a first launch it waits for the catalog. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <XStack paddingHorizontal="$pageInset" paddingVertical="$cardGap">
        <BackButton />
      </XStack>
      <CatalogBoundary>
        <OfflineBanner />
        <EmptyState
          pose="searching"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
        />
      </CatalogBoundary>
    </Screen>
  );
}
