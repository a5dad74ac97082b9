import { Checkbox, Group, NativeSelect } from '@mantine/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpeningRule } from '../api/api-types';
import { useEditorLanguage } from '../i18n/use-editor-language';
import { createMonthDay, formatMonth, getDayCount } from '../lib/opening-hours';

type Season = OpeningRule['season'];

const DEFAULT_SEASON: Season = { start: '04-01', end: '09-30' };
const MONTHS = range(1, 13);

export function SeasonFields({ season, onChange }: { season: Season; onChange: (season: Season) => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Checkbox
        label={t('hours.seasonal')}
        checked={season !== null}
        onChange={(event) => onChange(event.currentTarget.checked ? DEFAULT_SEASON : null)}
      />
      {season && (
        <Group gap={6} wrap="nowrap">
          <MonthDaySelects
            name={t('hours.seasonStart')}
            value={season.start}
            onChange={(start) => onChange({ ...season, start })}
          />
          –
          <MonthDaySelects
            name={t('hours.seasonEnd')}
            value={season.end}
            onChange={(end) => onChange({ ...season, end })}
          />
        </Group>
      )}
    </>
  );
}

type MonthDaySelectsProps = { name: string; value: string; onChange: (monthDay: string) => void };

function MonthDaySelects({ name, value, onChange }: MonthDaySelectsProps): ReactNode {
  const { t } = useTranslation();
  const language = useEditorLanguage();
  const [month = 1, day = 1] = value.split('-').map(Number);

  return (
    <>
      <NativeSelect
        aria-label={t('hours.month', { name })}
        data={MONTHS.map((option) => ({ value: String(option), label: formatMonth(option, language) }))}
        value={month}
        onChange={(event) => onChange(createMonthDay(Number(event.currentTarget.value), day))}
      />
      <NativeSelect
        aria-label={t('hours.day', { name })}
        data={range(1, getDayCount(month) + 1).map((option) => ({
          value: String(option),
          label: t('hours.dayOption', { day: option }),
        }))}
        value={day}
        onChange={(event) => onChange(createMonthDay(month, Number(event.currentTarget.value)))}
      />
    </>
  );
}
