import { ActionIcon, Badge, Box, Divider, Group, Text } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { Pencil, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewsFields } from '../api/api-types';
import type { FieldsProps } from '../content/content-definition';
import type { SpotValues } from '../content/content-values';
import { FieldError } from '../content/form/nested-errors';
import { useEditorLanguage } from '../i18n/use-editor-language';
import { hasClosureEnded } from '../lib/closures';
import { formatDate, formatDateRange, getToday } from '../lib/dates';
import { createEmptyText, getLocalizedText, isTextEmpty } from '../lib/localized-text';
import { AddButton } from '../ui/add-button';
import { SectionCard } from '../ui/section-card';
import { NewsDialog } from './news-dialog';

export function NewsCard({ form }: FieldsProps<SpotValues>): ReactNode {
  const { t } = useTranslation();
  const { news } = form.values;
  const [openId, setOpenId] = useState<string | null>(null);
  const openIndex = news.findIndex((item) => item.id === openId);
  const openItem = news[openIndex];

  function addNews(): void {
    const item: NewsFields = { id: randomId('news-'), body: createEmptyText(), postedAt: getToday(), closure: null };
    form.insertListItem('news', item, 0);
    setOpenId(item.id);
  }

  function closeDialog(): void {
    if (openItem && isTextEmpty(openItem.body) && !openItem.closure) form.removeListItem('news', openIndex);
    setOpenId(null);
  }

  return (
    <SectionCard title={t('fields.news')} action={<AddButton label={t('news.add')} onClick={addNews} />}>
      <Box data-path="news" mah={320} style={{ overflowY: 'auto' }}>
        {news.length === 0 && (
          <Text size="sm" c="dimmed">
            {t('news.empty')}
          </Text>
        )}
        {news.map((item, index) => (
          <div key={item.id}>
            <Divider />
            <NewsRow
              item={item}
              onEdit={() => setOpenId(item.id)}
              onRemove={() => form.removeListItem('news', index)}
            />
            <FieldError errors={form.errors} path={`news.${index}`} />
          </div>
        ))}
      </Box>
      {openItem && <NewsDialog form={form} item={openItem} index={openIndex} onClose={closeDialog} />}
    </SectionCard>
  );
}

function NewsRow({
  item,
  onEdit,
  onRemove,
}: {
  item: NewsFields;
  onEdit: () => void;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useEditorLanguage();
  const { closure, postedAt, body } = item;
  const name = t('news.label', { date: formatDate(postedAt) });

  return (
    <Group gap={0} wrap="nowrap" py={6}>
      <Text size="xs" c="dimmed" flex="none" mr="sm">
        {formatDate(postedAt)}
      </Text>
      <Box flex={1} miw={0}>
        {closure && (
          <Group gap="0 6px">
            <Badge color={hasClosureEnded(closure, getToday()) ? 'gray' : 'red'}>
              {t(`closureReasons.${closure.reason}`)}
            </Badge>
            <Text size="xs">{formatDateRange(closure.startDate, closure.endDate)}</Text>
          </Group>
        )}
        <Text size="sm" truncate>
          {getLocalizedText(body, language)}
        </Text>
      </Box>
      <ActionIcon aria-label={t('common.editItem', { name })} onClick={onEdit}>
        <Pencil size={16} />
      </ActionIcon>
      <ActionIcon aria-label={t('common.removeItem', { name })} onClick={onRemove}>
        <X size={16} />
      </ActionIcon>
    </Group>
  );
}
