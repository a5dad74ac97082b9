import { Alert, Stack, Text, ThemeIcon } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { CircleAlert, type LucideIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '../../../src/admin/files/limits';

type FileDropzoneProps = {
  icon: LucideIcon;
  label: string;
  hint: string;
  isLoading?: boolean;
  errorMessage?: string;
  onSelect: (file: File) => void;
};

/** Accepts any file within the size limit, because the server identifies the format and explains a refusal. */
export function FileDropzone({
  icon: Icon,
  label,
  hint,
  isLoading,
  errorMessage,
  onSelect,
}: FileDropzoneProps): ReactNode {
  const { t } = useTranslation();
  const [rejection, setRejection] = useState<'tooLarge' | 'unreadable' | null>(null);
  const message = rejection ? t(`imports.file.${rejection}`, { maxMegabytes: MAX_IMPORT_MEGABYTES }) : errorMessage;

  async function selectFile(file: File): Promise<void> {
    if (file.size > MAX_IMPORT_BYTES) {
      setRejection('tooLarge');
      return;
    }
    try {
      // A copy, so that what was previewed can be applied even if the file is saved again in between.
      onSelect(new File([await file.arrayBuffer()], file.name));
      setRejection(null);
    } catch {
      setRejection('unreadable');
    }
  }

  return (
    <Stack gap="sm">
      <Dropzone
        multiple={false}
        loading={isLoading}
        inputProps={{ 'aria-label': label }}
        onDrop={([file]) => file && void selectFile(file)}
      >
        <Stack align="center" gap={4} py={40} ta="center">
          <ThemeIcon variant="light" size={64} radius="xl" mb="xs">
            <Icon size={30} />
          </ThemeIcon>
          <Text fz={17} fw={700}>
            {label}
          </Text>
          <Text size="sm">{t('imports.file.dropHint')}</Text>
          <Text size="xs" c="dimmed">
            {hint}
          </Text>
        </Stack>
      </Dropzone>
      {message && (
        <Alert color="red" icon={<CircleAlert />}>
          {message}
        </Alert>
      )}
    </Stack>
  );
}
