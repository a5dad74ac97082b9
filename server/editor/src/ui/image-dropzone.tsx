import { Group, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { ImagePlus } from 'lucide-react';
import type { ReactNode } from 'react';

import { getColor } from '../theme';

/** Identifies image uploads, so that a form can wait for them. */
export const UPLOAD_MUTATION_KEY = ['upload'];

type ImageDropzoneProps = {
  label: string;
  hint: string;
  multiple: boolean;
  isUploading: boolean;
  onDrop: (files: File[]) => void;
};

/** Accepts any file, because the server identifies the format and says how to convert one that it refuses. */
export function ImageDropzone({ label, hint, multiple, isUploading, onDrop }: ImageDropzoneProps): ReactNode {
  return (
    <Dropzone multiple={multiple} loading={isUploading} inputProps={{ 'aria-label': label }} onDrop={onDrop}>
      <Group justify="center" gap="sm" wrap="nowrap">
        <ImagePlus size={24} color={getColor('accent')} />
        <div>
          <Text size="sm" fw={600}>
            {label}
          </Text>
          <Text size="xs" c="dimmed">
            {hint}
          </Text>
        </div>
      </Group>
    </Dropzone>
  );
}
