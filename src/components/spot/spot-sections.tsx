import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationMap } from '@/components/map/location-map';
import { SpotEssentials } from '@/components/spot/spot-essentials';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ContentText, Text } from '@/components/ui/text';
import { useJapanDate } from '@/hooks/use-japan-date';
import { useLanguage } from '@/hooks/use-language';
import { useFormatClosure } from '@/hooks/use-spot-status';
import { formatDate } from '@/lib/format';
import { getLocalizedText } from '@/lib/localized-text';
import type { LocalizedText, Spot } from '@/services/api-types';

type SectionProps = { spot: Spot };

function EmptySectionText({ message }: { message: string }): ReactElement {
  return (
    <Text color="$textSecondary" paddingHorizontal={4}>
      {message}
    </Text>
  );
}

function Paragraph({ text, emptyMessage }: { text: LocalizedText; emptyMessage: string }): ReactElement {
  const hasText = getLocalizedText(text, useLanguage()) !== '';
  if (!hasText) return <EmptySectionText message={emptyMessage} />;
  return <ContentText text={text} variant="paragraph" paddingHorizontal={4} isSelectable />;
}

export function SightsSection({ spot }: SectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <YStack gap={14}>
      <Paragraph text={spot.sights} emptyMessage={t('spot.noDescription')} />
      <SpotEssentials spot={spot} />
    </YStack>
  );
}

export function LocationSection({ spot }: SectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <YStack gap={10}>
      <LocationMap coordinates={spot} height={200} />
      <Paragraph text={spot.addressText} emptyMessage={t(`common.city.${spot.city}`)} />
      <Button
        variant="tinted"
        icon={Languages}
        label={t('spot.japaneseCard.title')}
        onPress={() => router.navigate({ pathname: '/spots/[spotId]/japanese', params: { spotId: spot.id } })}
      />
    </YStack>
  );
}

export function AccessSection({ spot }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return <Paragraph text={spot.access} emptyMessage={t('spot.noAccess')} />;
}

export function NewsSection({ spot }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useJapanDate();
  const formatClosure = useFormatClosure();
  // A closure that has ended is no longer news.
  const currentNews = spot.news.filter(({ closure }) => (closure?.endDate ?? today) >= today);
  if (currentNews.length === 0) return <EmptySectionText message={t('spot.noNews')} />;

  return (
    <YStack gap="$cardGap">
      {currentNews.map(({ id, postedAt, body, closure }) => (
        <YStack key={id} gap={6} padding={14} borderRadius="$card" backgroundColor="$cardBackground">
          <Text variant="footnote" weight="semibold" color="$textSecondary">
            {formatDate(postedAt, 'yearMonthDay', language)}
          </Text>
          {closure && (
            <XStack>
              <Badge tone="danger" label={formatClosure(closure)} />
            </XStack>
          )}
          {getLocalizedText(body, language) !== '' && <ContentText text={body} />}
        </YStack>
      ))}
    </YStack>
  );
}
