import { ActionIcon, Menu } from '@mantine/core';
import { Archive, Ellipsis, History } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentMetadata } from '../../api/api-types';
import type { ContentDefinition, ContentItem, FieldsProps } from '../content-definition';
import type { ContentValues } from '../content-values';
import { HistoryDrawer } from './history-drawer';
import { RetireDialog } from './retirement';

type ItemMenuProps<Values extends ContentValues> = FieldsProps<Values> & {
  definition: ContentDefinition<Values>;
  metadata: ContentMetadata;
  onItemChange: (item: ContentItem<Values>) => void;
};

export function ItemMenu<Values extends ContentValues>(props: ItemMenuProps<Values>): ReactNode {
  const { definition, metadata, form, onItemChange } = props;
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'history' | 'retire' | null>(null);
  const dialogProps = { definition, id: metadata.id, onItemChange, onClose: () => setOpenDialog(null) };

  return (
    <>
      <Menu position="bottom-end" shadow="md" width={240} withInitialFocusPlaceholder={false}>
        <Menu.Target>
          <ActionIcon variant="default" aria-label={t('form.moreActions')}>
            <Ellipsis size={18} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item leftSection={<History size={16} />} onClick={() => setOpenDialog('history')}>
            {t('history.title')}
          </Menu.Item>
          {definition.MenuItems && <definition.MenuItems id={metadata.id} />}
          {metadata.status !== 'retired' && (
            <Menu.Item c="red" leftSection={<Archive size={16} />} onClick={() => setOpenDialog('retire')}>
              {t('retirement.retire')}
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      {openDialog === 'history' && <HistoryDrawer {...dialogProps} form={form} />}
      {openDialog === 'retire' && <RetireDialog {...dialogProps} />}
    </>
  );
}
