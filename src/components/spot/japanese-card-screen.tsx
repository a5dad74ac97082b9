import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { LocationMap } from '@/components/map/location-map';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LanguageContext, useLanguage } from '@/hooks/use-language';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import { getLocalizedText } from '@/lib/localized-text';
import type { Spot } from '@/services/api-types';

function DestinationCard({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();

  return (
    <YStack
      gap={14}
      padding={20}
      borderRadius="$sheet"
      borderWidth={2}
      borderColor="$accent"
      backgroundColor="$cardBackground"
    >
      <Text variant="heading" color="$accent" lineHeight={32}>
        {t('spot.japaneseCard.request', { lng: 'ja' })}
      </Text>
      <View height={StyleSheet.hairlineWidth} backgroundColor="$divider" />
      <YStack>
        {spot.nameKana !== '' && (
          <Text variant="paragraph" color="$textSecondary">
            {spot.nameKana}
          </Text>
        )}
        <Text variant="display" fontSize={42} lineHeight={54}>
          {spot.name.ja}
        </Text>
      </YStack>
      {[spot.addressText.ja, spot.phone].filter(Boolean).map((line) => (
        <Text key={line} variant="heading" weight="regular">
          {line}
        </Text>
      ))}
    </YStack>
  );
}

/** A card to hand to a taxi driver or a passer-by. The card and the map's labels are Japanese in every language. */
export function JapaneseCardScreen({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const bottomInset = useBottomInset();

  return (
    <Screen>
      <ScreenHeader title={t('spot.japaneseCard.title')} />
      <ScrollView>
        <YStack gap={12} paddingHorizontal="$pageInset" paddingBottom={bottomInset}>
          <LanguageContext value="ja">
            <FontScaleLimit>
              <DestinationCard spot={spot} />
            </FontScaleLimit>
            <LocationMap coordinates={spot} height={260} />
          </LanguageContext>
          <Text color="$textSecondary" textAlign="center" paddingHorizontal={12}>
            {t('spot.japaneseCard.explanation', { name: getLocalizedText(spot.name, language) })}
          </Text>
        </YStack>
      </ScrollView>
    </Screen>
  );
}
