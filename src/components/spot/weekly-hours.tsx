import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useJapanDate } from '@/hooks/use-japan-date';
import { useLanguage } from '@/hooks/use-language';
import { formatDate } from '@/lib/format';
import { addDays, getWeekday } from '@/lib/japan-date';
import { DAYS_OF_WEEK, formatTimeRange, getTimeRanges } from '@/lib/opening-hours';
import type { OpeningRule } from '@/services/api-types';

/** The hours of the seven days from today, so that a change of season within them shows. */
export function WeeklyHours({ rules }: { rules: readonly OpeningRule[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useJapanDate();

  const days = DAYS_OF_WEEK.map((dayOffset) => {
    const date = addDays(today, dayOffset);
    const timeRanges = getTimeRanges(rules, date, getWeekday(date));
    return { date, hours: timeRanges.map(formatTimeRange).join(', ') };
  });

  const todayHours = days[0]?.hours;
  if (todayHours && days.every(({ hours }) => hours === todayHours)) {
    return <Text>{t('spot.hours.daily', { hours: todayHours })}</Text>;
  }

  return days.map(({ date, hours }) => {
    const weight = date === today ? 'bold' : 'regular';
    return (
      <XStack key={date} gap={8}>
        <Text weight={weight} flex={1}>
          {formatDate(date, 'weekday', language)}
        </Text>
        <Text weight={weight} flex={4}>
          {hours || t('spot.hours.closed')}
        </Text>
      </XStack>
    );
  });
}
