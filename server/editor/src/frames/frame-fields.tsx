import { Alert, Badge, Center, List, SimpleGrid, Stack, Switch } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/api-error';
import { apiClient, createFileBody, getResponseData } from '../api/client';
import type { FieldsProps } from '../content/content-definition';
import type { FrameValues } from '../content/content-values';
import { TranslationsCard } from '../content/form/translations-card';
import { getColor } from '../theme';
import { ImageDropzone, UPLOAD_MUTATION_KEY } from '../ui/image-dropzone';
import { SectionCard } from '../ui/section-card';
import { FrameScene } from './frame-scene';

const SCENE_WIDTHS_PX = { portrait: 270, landscape: 360 };

export function FrameFields({ form }: FieldsProps<FrameValues>): ReactNode {
  const { t } = useTranslation();
  const { name, overlayUrl, orientation } = form.values;
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (file: File) => getResponseData(apiClient.POST('/admin/frame-overlays', createFileBody(file))),
    onSuccess: (overlay) => {
      form.setFieldValue('overlayUrl', overlay.url);
      form.setFieldValue('orientation', overlay.orientation);
    },
    onError: (error) => form.setFieldError('overlayUrl', getErrorMessage(error)),
  });
  const checkResult = (
    <Badge color="green" leftSection={<Check size={14} />}>
      {t('frame.checked', { orientation: t(`orientations.${orientation}`) })}
    </Badge>
  );

  return (
    <>
      <TranslationsCard form={form} rows={[{ path: 'name', label: t('fields.name'), text: name, isRequired: true }]} />
      <SectionCard title={t('fields.overlayUrl')} action={overlayUrl && checkResult}>
        <SimpleGrid cols={2} spacing="lg" data-path="overlayUrl">
          <Center bg={getColor('page')} bdrs={6} p="md" mih={392}>
            <FrameScene
              overlayUrl={overlayUrl}
              orientation={orientation}
              alt={t('frame.sample')}
              maw={SCENE_WIDTHS_PX[orientation]}
              bdrs={6}
            />
          </Center>
          <Stack>
            <ImageDropzone
              multiple={false}
              label={t(overlayUrl ? 'frame.replace' : 'frame.upload')}
              hint={t('frame.dropHint')}
              isUploading={upload.isPending}
              onDrop={(files) => files.forEach((file) => upload.mutate(file))}
            />
            {form.errors.overlayUrl && (
              <Alert color="red" p="xs">
                {form.errors.overlayUrl}
              </Alert>
            )}
            <List size="sm" c="dimmed" spacing={6}>
              <List.Item>{t('frame.sizeRule')}</List.Item>
              <List.Item>{t('frame.transparencyRule')}</List.Item>
              <List.Item>{t('frame.rightsRule')}</List.Item>
            </List>
            <Switch
              size="md"
              mt="auto"
              label={t('fields.mascot')}
              description={t('frame.mascotHint')}
              {...form.getInputProps('mascot', { type: 'checkbox' })}
            />
          </Stack>
        </SimpleGrid>
      </SectionCard>
    </>
  );
}
