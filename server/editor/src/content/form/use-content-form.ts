import { useForm, type UseFormReturnType } from '@mantine/form';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { getFieldErrors, hasErrorCode } from '../../api/api-error';
import { mergeValues, type MergeResult } from '../../lib/three-way-merge';
import { UPLOAD_MUTATION_KEY } from '../../ui/image-dropzone';
import { showSuccess } from '../../ui/notifications';
import { fetchItem, saveItem } from '../content-api';
import type { ContentDefinition, ContentItem } from '../content-definition';
import type { ContentValues } from '../content-values';

/** A colleague's change from `before` to `after`, and the result of merging it into this form. */
export type RemoteChange<Values> = { before: Values; after: ContentItem<Values>; mergeResult: MergeResult<Values> };

type ContentForm<Values> = {
  form: UseFormReturnType<Values>;
  /** The item as the server last returned it; null until a new item is saved. */
  savedItem: ContentItem<Values> | null;
  /** Set when the last save was stale. */
  remoteChange: RemoteChange<Values> | null;
  saveError: Error | null;
  isSaving: boolean;
  /** Saving waits for uploads, because an image is added to the values only when it has arrived. */
  isUploading: boolean;
  saveValues: () => void;
  /** Continues from `item`, and keeps what has been typed since the last save. */
  rebaseValues: (item: ContentItem<Values>) => void;
};

export function useContentForm<Values extends ContentValues>(
  definition: ContentDefinition<Values>,
  initialValues: Values,
  initialItem: ContentItem<Values> | null,
): ContentForm<Values> {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useForm<Values>({ initialValues });
  const [savedItem, setSavedItem] = useState(initialItem);
  const [remoteChange, setRemoteChange] = useState<RemoteChange<Values> | null>(null);
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;

  function rebaseValues(item: ContentItem<Values>, base = form.getInitialValues()): RemoteChange<Values> {
    const mergeResult = mergeValues({ base, local: form.getValues(), remote: item.values });
    form.setInitialValues(item.values);
    form.setValues(mergeResult.values);
    setSavedItem(item);
    return { before: base, after: item, mergeResult };
  }

  async function submitValues(values: Values): Promise<void> {
    try {
      const item = await saveItem(definition, values, savedItem?.metadata);
      rebaseValues(item, values);
      setRemoteChange(null);
      showSuccess(t(item.metadata.status === 'published' ? 'form.savedPublished' : 'form.savedUnpublished'));
      if (!savedItem) await navigate(`/${definition.collection}/${item.metadata.id}`, { replace: true });
    } catch (error) {
      if (!savedItem || !hasErrorCode(error, 'stale_revision')) throw error;
      setRemoteChange(rebaseValues(await fetchItem(definition, savedItem.metadata.id)));
      window.scrollTo({ top: 0 });
    }
  }

  const submission = useMutation({
    mutationFn: submitValues,
    onError: (error) => {
      form.setErrors(getFieldErrors(error));
      window.scrollTo({ top: 0 });
    },
  });

  return {
    form,
    savedItem,
    remoteChange,
    saveError: submission.error,
    isSaving: submission.isPending,
    isUploading,
    saveValues: () => {
      if (!submission.isPending && !isUploading) submission.mutate(form.getValues());
    },
    rebaseValues,
  };
}
