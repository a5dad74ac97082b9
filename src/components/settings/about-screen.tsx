import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIdentity } from '@/components/settings/app-identity';
import { SettingsLayout } from '@/components/settings/settings-layout';
import { Cell, CellGroup } from '@/components/ui/cell';
import { Text } from '@/components/ui/text';
import { useOpenPrivacyNotice } from '@/hooks/use-open-privacy-notice';
import type { Language } from '@/services/api-types';

// The publishers prescribe this wording, so it is not translated. docs/credits.md says what each source provided.
const OPENSTREETMAP_CREDIT = '© OpenStreetMap contributors (ODbL 1.0), openstreetmap.org/copyright';
const MLIT_CREDIT = '「国土数値情報（行政区域データ、湖沼データ、鉄道データ）」（国土交通省）を加工して作成';
const SPOT_CREDITS = [
  OPENSTREETMAP_CREDIT,
  'Wikidata (CC0 1.0)',
  'Japanese Wikipedia contributors (CC BY-SA 4.0)',
  'Overture Maps Foundation, overturemaps.org (CDLA-Permissive-2.0)',
  'FIND/47 (CC BY 4.0): rikky_photography, 米子市, 島根県, スタジオ・フェイス, tanaka',
  MLIT_CREDIT,
  '「平成27年国勢調査 小地域」（政府統計の総合窓口 e-Stat）を加工して作成',
];
const MAP_CREDITS = [
  OPENSTREETMAP_CREDIT,
  MLIT_CREDIT,
  '「3D都市モデル（Project PLATEAU）松江市（2024年度）」（国土交通省）を加工して作成',
];

type CreditSectionProps = { title: string; credits: string[]; language?: Language };

function CreditSection({ title, credits, language }: CreditSectionProps): ReactElement {
  return (
    <YStack gap={6}>
      <Text variant="subtitle">{title}</Text>
      {credits.map((credit) => (
        <Text key={credit} language={language} color="$textSecondary">
          {credit}
        </Text>
      ))}
    </YStack>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const openPrivacyNotice = useOpenPrivacyNotice();

  return (
    <SettingsLayout title={t('settings.about.title')}>
      <AppIdentity iconSize={72} />
      <Text color="$textSecondary" textAlign="center" paddingHorizontal={12}>
        {t('settings.about.privacySummary')}
      </Text>
      <CellGroup>
        <Cell
          icon={ShieldCheck}
          title={t('settings.about.privacyNotice')}
          trailingIcon={ExternalLink}
          onPress={openPrivacyNotice}
        />
        <Cell
          icon={ScrollText}
          title={t('settings.about.licenses')}
          onPress={() => router.navigate('/settings/licenses')}
        />
      </CellGroup>
      <Text role="heading" variant="title" marginTop={6} paddingHorizontal={4}>
        {t('settings.about.creditsTitle')}
      </Text>
      <YStack gap={16} padding={16} borderRadius="$card" backgroundColor="$cardBackground">
        <CreditSection title={t('settings.about.credits.spots')} credits={SPOT_CREDITS} language="ja" />
        <CreditSection title={t('settings.about.credits.map')} credits={MAP_CREDITS} language="ja" />
        <CreditSection
          title={t('settings.about.credits.artwork')}
          credits={[t('settings.about.credits.artworkSource')]}
        />
      </YStack>
    </SettingsLayout>
  );
}
