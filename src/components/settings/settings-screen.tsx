import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Info from 'lucide-react-native/icons/info';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard, SignInCard } from '@/components/settings/account-card';
import { DeleteAccountCell, DisplayNameCell, SignOutCell } from '@/components/settings/account-cells';
import { AppIdentity } from '@/components/settings/app-identity';
import { ClearCacheCell } from '@/components/settings/clear-cache-cell';
import { AppearanceCell, LanguageCell } from '@/components/settings/preference-cells';
import { SettingsLayout } from '@/components/settings/settings-layout';
import { SocialCell } from '@/components/settings/social-cell';
import { Cell, CellGroup } from '@/components/ui/cell';
import { useOfflineDownloadStatus } from '@/hooks/use-offline-download';
import { useUser } from '@/hooks/use-user';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const downloadStatus = useOfflineDownloadStatus();

  return (
    <SettingsLayout title={t('common.settings')}>
      <CellGroup>
        {user ? <AccountCard user={user} /> : <SignInCard />}
        {user && <DisplayNameCell user={user} />}
        <SocialCell />
      </CellGroup>
      <CellGroup>
        <LanguageCell />
        <AppearanceCell />
        <Cell icon={Ruler} title={t('settings.units')} value="km" />
      </CellGroup>
      <CellGroup>
        <Cell
          icon={CloudDownload}
          title={t('offline.title')}
          value={downloadStatus === 'off' ? undefined : t(`offline.status.${downloadStatus}`)}
          onPress={() => router.navigate('/settings/offline-download')}
        />
        <ClearCacheCell />
        <Cell icon={Info} title={t('settings.about.title')} onPress={() => router.navigate('/settings/about')} />
      </CellGroup>
      {user && (
        <CellGroup>
          <SignOutCell />
          <DeleteAccountCell />
        </CellGroup>
      )}
      <AppIdentity iconSize={44} />
    </SettingsLayout>
  );
}
