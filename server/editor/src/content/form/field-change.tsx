import { Group, Image, Paper, SimpleGrid, Text } from '@mantine/core';
import { differenceWith, isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpotsById } from '../../api/queries';
import { useDisplayName } from '../../i18n/use-display-name';
import { useEditorLanguage } from '../../i18n/use-editor-language';
import { getThumbnailUrl } from '../../lib/media';
import { getChangedPaths } from '../../lib/three-way-merge';
import { getColor } from '../../theme';
import type { ContentValues } from '../content-values';
import { getFieldLabel } from './field-path';
import { formatFieldValue } from './format-field-value';

type FieldChangeProps = { path: string; before: ContentValues; after: ContentValues };

/** Returns the changed paths, without `photoCredits` when only its number of empty entries changed. */
export function getDisplayedPaths(before: ContentValues, after: ContentValues): string[] {
  const hasCredits = [before, after].some((values) => values.photoCredits?.some(Boolean));
  return getChangedPaths(before, after).filter((path) => path !== 'photoCredits' || hasCredits);
}

function omitUnchangedNews(values: ContentValues, otherValues: ContentValues): ContentValues {
  return { ...values, news: differenceWith(values.news ?? [], otherValues.news ?? [], isEqual) };
}

/** One field's value before and after a change. */
export function FieldChange({ path, before, after }: FieldChangeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <div>
      <Text size="xs" fw={700} mb={4}>
        {getFieldLabel(path, t)}
      </Text>
      <SimpleGrid cols={2} spacing={6}>
        <FieldValue
          label={t('changes.before')}
          background={getColor('page')}
          path={path}
          values={omitUnchangedNews(before, after)}
        />
        <FieldValue
          label={t('changes.after')}
          background={getColor('success-background')}
          path={path}
          values={omitUnchangedNews(after, before)}
        />
      </SimpleGrid>
    </div>
  );
}

function getImageUrls(values: ContentValues, path: string): string[] {
  if (path === 'photos') return values.photos ?? [];
  return path === 'overlayUrl' && values.overlayUrl ? [values.overlayUrl] : [];
}

type FieldValueProps = { label: string; background: string; path: string; values: ContentValues };

function FieldValue({ label, background, path, values }: FieldValueProps): ReactNode {
  const { t } = useTranslation();
  const language = useEditorLanguage();
  const spotsById = useSpotsById();
  const getDisplayName = useDisplayName();
  const getSpotName = (spotId: string): string => getDisplayName(spotsById.get(spotId)?.name);
  const text = formatFieldValue(values, path, { t, language, getSpotName });
  const imageUrls = getImageUrls(values, path);

  return (
    <Paper bg={background} px="xs" py={6}>
      <Text fz={11} c="dimmed">
        {label}
      </Text>
      {imageUrls.length > 0 ? (
        <Group gap={4}>
          {imageUrls.map((url, index) => (
            <Image
              key={url}
              src={getThumbnailUrl(url)}
              alt={t('photos.label', { position: index + 1 })}
              w={48}
              h={48}
              radius={4}
            />
          ))}
        </Group>
      ) : (
        <Text size="sm" c={text ? undefined : 'dimmed'} style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
          {text || t('changes.empty')}
        </Text>
      )}
    </Paper>
  );
}
