import { DateInput, type DateInputProps } from '@mantine/dates';
import { CalendarDays } from 'lucide-react';
import type { FocusEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DISPLAY_DATE_FORMAT, parseDate } from '../lib/dates';
import { showErrorMessage } from './notifications';

/** A calendar input whose value is a `YYYY-MM-DD` string. */
export function DateField({ onBlur, ...props }: DateInputProps): ReactNode {
  const { t } = useTranslation();

  // On blur, DateInput replaces text that it cannot parse with the previous date.
  function handleBlur(event: FocusEvent<HTMLInputElement>): void {
    const text = event.currentTarget.value.trim();
    if (text !== '' && parseDate(text) === null) showErrorMessage(t('calendar.invalidDate', { text }));
    onBlur?.(event);
  }

  return (
    <DateInput
      // By default, a click on the selected day empties a clearable input.
      allowDeselect={false}
      valueFormat={DISPLAY_DATE_FORMAT}
      dateParser={parseDate}
      placeholder={t('calendar.placeholder')}
      monthLabelFormat={t('calendar.monthFormat')}
      maxLevel="month"
      hideOutsideDates
      ariaLabels={{ previousMonth: t('calendar.previousMonth'), nextMonth: t('calendar.nextMonth') }}
      clearButtonProps={{ 'aria-label': t('common.clear') }}
      leftSection={<CalendarDays size={16} />}
      onBlur={handleBlur}
      {...props}
    />
  );
}
