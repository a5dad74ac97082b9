import { Button, Group, Modal, Stack, Switch, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewsFields } from '../api/api-types';
import { ClosureFields } from '../closures/closure-fields';
import type { FieldsProps } from '../content/content-definition';
import type { SpotValues } from '../content/content-values';
import { LocalizedFields } from '../content/form/localized-fields';
import { createClosure } from '../lib/closures';
import { getToday } from '../lib/dates';
import { DateField } from '../ui/date-field';

type NewsDialogProps = FieldsProps<SpotValues> & { item: NewsFields; index: number; onClose: () => void };

/** Edits one news item directly in the spot's form, so closing the dialog loses nothing. */
export function NewsDialog({ form, item, index, onClose }: NewsDialogProps): ReactNode {
  const { t } = useTranslation();
  const path = `news.${index}`;

  return (
    <Modal opened size={680} title={t('fields.news')} onClose={onClose}>
      <Stack>
        <Group align="flex-end" gap="xl">
          <DateField required label={t('news.postedAt')} {...form.getInputProps(`${path}.postedAt`)} />
          <Switch
            size="md"
            mb={6}
            label={t('news.isClosure')}
            checked={item.closure !== null}
            onChange={(event) =>
              form.setFieldValue(`${path}.closure`, event.currentTarget.checked ? createClosure(getToday()) : null)
            }
          />
        </Group>
        {item.closure && <ClosureFields form={form} path={`${path}.closure`} />}
        <LocalizedFields
          form={form}
          rows={[
            { path: `${path}.body`, label: t('news.body'), text: item.body, isRequired: !item.closure, minRows: 3 },
          ]}
        />
        <Group justify="space-between">
          <Text size="xs" c="dimmed">
            {t('news.saveHint')}
          </Text>
          <Button onClick={onClose}>{t('common.done')}</Button>
        </Group>
      </Stack>
    </Modal>
  );
}
