import { Alert, Badge, Box, Image, Stack, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/api-error';
import { apiClient, createFileBody, getResponseData } from '../api/client';
import type { FieldsProps } from '../content/content-definition';
import type { SpotValues } from '../content/content-values';
import { FieldError } from '../content/form/nested-errors';
import { getThumbnailUrl } from '../lib/media';
import { ImageDropzone, UPLOAD_MUTATION_KEY } from '../ui/image-dropzone';
import { SectionCard } from '../ui/section-card';
import { SortableList, SortableRow } from '../ui/sortable-list';

export function PhotosCard({ form }: FieldsProps<SpotValues>): ReactNode {
  const { t } = useTranslation();
  const { photos } = form.values;
  const [uploadErrors, setUploadErrors] = useState<string[]>([]);

  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    // Mutations of one scope run in series, so the photos keep the order of the files.
    scope: { id: 'photo-upload' },
    mutationFn: (file: File) => getResponseData(apiClient.POST('/admin/photos', createFileBody(file))),
    onSuccess: ({ url }) => {
      if (form.getValues().photos.includes(url)) return;
      form.insertListItem('photos', url);
      form.insertListItem('photoCredits', '');
    },
    onError: (error, file) => setUploadErrors((messages) => [...messages, `${file.name}: ${getErrorMessage(error)}`]),
  });

  function uploadFiles(files: File[]): void {
    setUploadErrors([]);
    for (const file of files) upload.mutate(file);
  }

  function movePhoto(from: number, to: number): void {
    form.reorderListItem('photos', { from, to });
    form.reorderListItem('photoCredits', { from, to });
  }

  return (
    <SectionCard title={t('fields.photos')} hint={photos.length > 1 ? t('sorting.hint') : undefined}>
      <Stack gap="xs" data-path="photos">
        <SortableList ids={photos} onMove={movePhoto}>
          {photos.map((url, index) => (
            <PhotoRow key={url} form={form} url={url} index={index} />
          ))}
        </SortableList>
        <ImageDropzone
          multiple
          label={t('photos.add')}
          hint={t('photos.formats')}
          isUploading={upload.isPending}
          onDrop={uploadFiles}
        />
        {uploadErrors.map((message) => (
          <Alert key={message} color="red" p="xs">
            {message}
          </Alert>
        ))}
        <FieldError errors={form.errors} path="photos" />
      </Stack>
    </SectionCard>
  );
}

function PhotoRow({ form, url, index }: FieldsProps<SpotValues> & { url: string; index: number }): ReactNode {
  const { t } = useTranslation();
  const name = t('photos.label', { position: index + 1 });

  function removePhoto(): void {
    form.removeListItem('photos', index);
    form.removeListItem('photoCredits', index);
  }

  return (
    <SortableRow id={url} name={name} onRemove={removePhoto}>
      <Box pos="relative" flex="none">
        <Image src={getThumbnailUrl(url)} alt={name} w={96} h={64} radius={6} />
        {index === 0 && (
          <Badge variant="filled" pos="absolute" left={4} bottom={4} h={18} px={6} fz={11}>
            {t('photos.cover')}
          </Badge>
        )}
      </Box>
      <TextInput
        flex={1}
        aria-label={`${t('fields.photoCredits')} (${name})`}
        placeholder={t('photos.creditPlaceholder')}
        {...form.getInputProps(`photoCredits.${index}`)}
      />
    </SortableRow>
  );
}
