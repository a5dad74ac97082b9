import { XStack, YStack } from '@tamagui/stacks';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import Ticket from 'lucide-react-native/icons/ticket';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyHours } from '@/components/spot/weekly-hours';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { ContentText, Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useOpenUrl } from '@/hooks/use-open-url';
import { getLocalizedText } from '@/lib/localized-text';
import type { Spot } from '@/services/api-types';

type FieldProps = { icon: IconComponent; label: string };

function Field({ icon, label, children }: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <XStack gap={12} paddingVertical={8}>
      <Icon icon={icon} size={18} color="accent" />
      <YStack flex={1} gap={3}>
        <Text variant="footnote" color="$textSecondary">
          {label}
        </Text>
        {children}
      </YStack>
    </XStack>
  );
}

function LinkField({ text, url, ...fieldProps }: FieldProps & { text: string; url: string }): ReactElement {
  const openUrl = useOpenUrl();

  return (
    <Pressable role="link" onPress={() => openUrl(url)}>
      <Field {...fieldProps}>
        <Text weight="semibold" color="$accent" numberOfLines={1}>
          {text}
        </Text>
      </Field>
    </Pressable>
  );
}

/** Hours, fee, phone and website. Renders nothing when staff have entered none of them. */
export function SpotEssentials({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openingHours, hoursNote, feeText, phone, website } = spot;
  const hasHours = openingHours.length > 0;
  const hasHoursNote = getLocalizedText(hoursNote, language) !== '';
  const hasFee = getLocalizedText(feeText, language) !== '';
  if (!hasHours && !hasHoursNote && !hasFee && !phone && !website) return null;

  return (
    <YStack paddingHorizontal={14} paddingVertical={6} borderRadius="$card" backgroundColor="$cardBackground">
      {(hasHours || hasHoursNote) && (
        <Field icon={Clock} label={t('spot.hours.title')}>
          {hasHours && <WeeklyHours rules={openingHours} />}
          {hasHoursNote && <ContentText text={hoursNote} color="$textSecondary" />}
        </Field>
      )}
      {hasFee && (
        <Field icon={Ticket} label={t('spot.fee')}>
          <ContentText text={feeText} />
        </Field>
      )}
      {phone !== '' && (
        <LinkField icon={Phone} label={t('spot.phone')} text={phone} url={`tel:${phone.replace(/[^\d+]/g, '')}`} />
      )}
      {website !== '' && (
        <LinkField
          icon={Globe}
          label={t('spot.website')}
          text={website.replace(/^https?:\/\/|\/$/g, '')}
          url={website}
        />
      )}
    </YStack>
  );
}
