import { DateInput, type DateInputProps } from '@mantine/dates';
import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DISPLAY_DATE_FORMAT, parseDate } from '../lib/dates';

/** A calendar input whose value is a `YYYY-MM-DD` string. */
export function DateField(props: DateInputProps): ReactNode {
  const { t } = useTranslation();

  return (
    <DateInput
      valueFormat={DISPLAY_DATE_FORMAT}
      dateParser={parseDate}
      placeholder={t('calendar.placeholder')}
      monthLabelFormat={t('calendar.monthFormat')}
      maxLevel="month"
      hideOutsideDates
      ariaLabels={{ previousMonth: t('calendar.previousMonth'), nextMonth: t('calendar.nextMonth') }}
      clearButtonProps={{ 'aria-label': t('common.clear') }}
      leftSection={<CalendarDays size={16} />}
      {...props}
    />
  );
}
