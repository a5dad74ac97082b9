import { ActionIcon, Drawer, Group, Stack, Text, Title, Tooltip } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Smartphone } from 'lucide-react';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentMetadata } from '../api/api-types';
import type { PreviewProps } from '../content/content-definition';
import { formatTimestamp } from '../lib/dates';
import { PhonePreview } from './phone-preview';

type PreviewPanelProps<Values> = {
  Preview: ComponentType<PreviewProps<Values>>;
  values: Values;
  metadata: ContentMetadata | undefined;
};

function MetadataList({ metadata }: { metadata: ContentMetadata }): ReactNode {
  const { t } = useTranslation();
  const rows = [
    { label: t('preview.updatedAt'), value: formatTimestamp(metadata.updatedAt) },
    { label: t('preview.updatedBy'), value: metadata.updatedBy },
    { label: t('preview.likeCount'), value: metadata.likeCount },
  ].filter((row) => row.value);

  return (
    <Stack gap={6} mt="auto" pt="sm" style={{ borderTop: 'var(--kumoji-border)' }}>
      {rows.map(({ label, value }) => (
        <Group key={label} justify="space-between" wrap="nowrap">
          <Text size="xs" c="dimmed" flex="none">
            {label}
          </Text>
          <Text size="xs" truncate>
            {value.toLocaleString()}
          </Text>
        </Group>
      ))}
    </Stack>
  );
}

function PreviewContent<Values>({ Preview, values, metadata }: PreviewPanelProps<Values>): ReactNode {
  return (
    <>
      <PhonePreview>{(language) => <Preview values={values} language={language} />}</PhonePreview>
      {metadata && <MetadataList metadata={metadata} />}
    </>
  );
}

/** The preview beside the form, on a wide window. */
export function PreviewPanel<Values>(props: PreviewPanelProps<Values>): ReactNode {
  const { t } = useTranslation();

  return (
    <Stack h="100%" gap={14}>
      <Title order={2}>{t('preview.title')}</Title>
      <PreviewContent {...props} />
    </Stack>
  );
}

/** A button that opens the preview, on a narrow window. */
export function PreviewDrawer<Values>(props: PreviewPanelProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      <Tooltip label={t('preview.title')}>
        <ActionIcon variant="default" aria-label={t('preview.title')} onClick={open}>
          <Smartphone size={18} />
        </ActionIcon>
      </Tooltip>
      <Drawer opened={isOpen} size={340} title={t('preview.title')} onClose={close}>
        <Stack>
          <PreviewContent {...props} />
        </Stack>
      </Drawer>
    </>
  );
}
