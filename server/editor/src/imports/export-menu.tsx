import { Button, Menu, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { ChevronDown, Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { downloadExport, type SpreadsheetCollection, type SpreadsheetFormat } from './imports-api';

const FORMATS: SpreadsheetFormat[] = ['xlsx', 'csv'];

export function ExportMenu({ collection }: { collection: SpreadsheetCollection }): ReactNode {
  const { t } = useTranslation();
  const download = useMutation({ mutationFn: (format: SpreadsheetFormat) => downloadExport(collection, format) });

  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <Button
          variant="default"
          leftSection={<Download size={16} />}
          rightSection={<ChevronDown size={14} />}
          loading={download.isPending}
        >
          {t('imports.export.label')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {FORMATS.map((format) => (
          <Menu.Item key={format} onClick={() => download.mutate(format)}>
            <Text size="sm" fw={600}>
              {t(`imports.export.${format}`)}
            </Text>
            <Text size="xs" c="dimmed">
              {t(`imports.export.${format}Hint`)}
            </Text>
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
