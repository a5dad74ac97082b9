import { ActionIcon, Badge, Button, Checkbox, Chip, Group, Paper, Stack } from '@mantine/core';
import { TimePicker } from '@mantine/dates';
import { Plus, Trash2, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpeningRule } from '../api/api-types';
import { useEditorLanguage } from '../i18n/use-editor-language';
import { ALL_DAY_RANGE, DEFAULT_RANGE, formatWeekday, isOpenAllDay, WEEKDAYS } from '../lib/opening-hours';
import { getColor } from '../theme';
import { SeasonFields } from './season-fields';

type TimeRange = OpeningRule['timeRanges'][number];

const EVENING_RANGE: TimeRange = { opensAt: '18:00', closesAt: '21:00' };

type OpeningRuleFieldsProps = {
  name: string;
  rule: OpeningRule;
  error: ReactNode;
  onChange: (rule: OpeningRule) => void;
  onRemove: () => void;
};

export function OpeningRuleFields({ name, rule, error, onChange, onRemove }: OpeningRuleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const setTimeRanges = (timeRanges: TimeRange[]): void => onChange({ ...rule, timeRanges });

  return (
    <Paper role="group" aria-label={name} bg={getColor('page')} p="sm">
      <Stack gap="xs">
        <Group justify="space-between" wrap="nowrap">
          <WeekdayChips weekdays={rule.weekdays} onChange={(weekdays) => onChange({ ...rule, weekdays })} />
          <ActionIcon aria-label={t('common.removeItem', { name })} onClick={onRemove}>
            <Trash2 size={16} />
          </ActionIcon>
        </Group>
        {!isOpenAllDay(rule) && <TimeRangeList timeRanges={rule.timeRanges} onChange={setTimeRanges} />}
        <Group gap="xs" mih={36}>
          <Checkbox
            mr="md"
            label={t('hours.allDay')}
            checked={isOpenAllDay(rule)}
            onChange={(event) => setTimeRanges([event.currentTarget.checked ? ALL_DAY_RANGE : DEFAULT_RANGE])}
          />
          <SeasonFields season={rule.season} onChange={(season) => onChange({ ...rule, season })} />
        </Group>
        {error}
      </Stack>
    </Paper>
  );
}

function WeekdayChips({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}): ReactNode {
  const language = useEditorLanguage();

  return (
    <Chip.Group multiple value={weekdays.map(String)} onChange={(values) => onChange(values.map(Number).toSorted())}>
      <Group gap={6}>
        {WEEKDAYS.map((weekday) => (
          <Chip key={weekday} value={String(weekday)} radius={6}>
            {formatWeekday(weekday, language)}
          </Chip>
        ))}
      </Group>
    </Chip.Group>
  );
}

type TimeRangeListProps = { timeRanges: TimeRange[]; onChange: (timeRanges: TimeRange[]) => void };

function TimeRangeList({ timeRanges, onChange }: TimeRangeListProps): ReactNode {
  const { t } = useTranslation();

  const renderTime = (range: TimeRange, index: number, key: keyof TimeRange): ReactNode => (
    <TimePicker
      hoursInputLabel={t('hours.hour', { name: t(`hours.${key}`) })}
      minutesInputLabel={t('hours.minute', { name: t(`hours.${key}`) })}
      value={range[key]}
      onChange={(time) => onChange(timeRanges.with(index, { ...range, [key]: time }))}
    />
  );

  return (
    <Group gap="xs">
      {timeRanges.map((range, index) => (
        <Group key={index} gap={6} wrap="nowrap">
          {renderTime(range, index, 'opensAt')}–{renderTime(range, index, 'closesAt')}
          {range.closesAt !== '' && range.closesAt <= range.opensAt && (
            <Badge color="yellow">{t('hours.nextDay')}</Badge>
          )}
          {timeRanges.length > 1 && (
            <ActionIcon aria-label={t('hours.removeRange')} onClick={() => onChange(timeRanges.toSpliced(index, 1))}>
              <X size={16} />
            </ActionIcon>
          )}
        </Group>
      ))}
      <Button
        variant="subtle"
        px={8}
        leftSection={<Plus size={16} />}
        onClick={() => onChange([...timeRanges, EVENING_RANGE])}
      >
        {t('hours.addRange')}
      </Button>
    </Group>
  );
}
