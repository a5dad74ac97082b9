import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { LocationMap } from '@/components/map/location-map';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LanguageContext, useLanguage } from '@/hooks/use-language';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import { getLocalizedText } from '@/lib/localized-text';
import type { Spot } from '@/services/api-types';

/** The page inset, border and padding on both sides of the card's text, in points. */
const CARD_HORIZONTAL_SPACE = 68;
const MAX_NAME_FONT_SIZE = 42;
const MAX_NAME_LINE_LENGTH = 10;

/** Returns the font size at which the full-width characters of `name` fill the fewest lines evenly. */
function getNameFontSize(name: string, lineWidth: number): number {
  const lineCount = Math.ceil(name.length / MAX_NAME_LINE_LENGTH);
  const lineLength = Math.ceil(name.length / lineCount);
  return Math.min(MAX_NAME_FONT_SIZE, Math.floor(lineWidth / lineLength));
}

function DestinationCard({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const nameFontSize = getNameFontSize(spot.name.ja, useWindowDimensions().width - CARD_HORIZONTAL_SPACE);

  return (
    <YStack
      gap={14}
      padding={20}
      borderRadius="$sheet"
      borderWidth={2}
      borderColor="$accent"
      backgroundColor="$cardBackground"
    >
      <Text variant="heading" color="$accent" lineHeight={32} allowFontScaling={false}>
        {t('spot.japaneseCard.request', { lng: 'ja' })}
      </Text>
      <View height={StyleSheet.hairlineWidth} backgroundColor="$divider" />
      <YStack>
        {spot.nameKana !== '' && (
          <Text variant="paragraph" color="$textSecondary">
            {spot.nameKana}
          </Text>
        )}
        <Text variant="display" fontSize={nameFontSize} lineHeight={nameFontSize + 12} allowFontScaling={false}>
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
