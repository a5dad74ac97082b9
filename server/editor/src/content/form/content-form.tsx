import { Badge, Button, Divider, Stack, Switch } from '@mantine/core';
import { useHotkeys, useMediaQuery } from '@mantine/hooks';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useDisplayName } from '../../i18n/use-display-name';
import { PreviewDrawer, PreviewPanel } from '../../preview/preview-panel';
import { Page } from '../../shell/page';
import type { ContentDefinition, ContentItem } from '../content-definition';
import type { ContentValues } from '../content-values';
import { getListPath } from '../list/list-path';
import { ItemMenu } from './item-menu';
import { RemoteChangeAlert } from './remote-change-alert';
import { RetiredAlert } from './retirement';
import { SaveErrorAlert } from './save-error-alert';
import { hasUnsavedChanges, UnsavedChangesGuard } from './unsaved-changes-guard';
import { useContentForm } from './use-content-form';

const SIDE_PREVIEW_MEDIA_QUERY = '(min-width: 1340px)';

type ContentFormProps<Values extends ContentValues> = {
  definition: ContentDefinition<Values>;
  initialValues: Values;
  initialItem: ContentItem<Values> | null;
  notice?: ReactNode;
};

/** The page that creates or edits an item of any content type. */
export function ContentForm<Values extends ContentValues>(props: ContentFormProps<Values>): ReactNode {
  const { definition, initialValues, initialItem, notice } = props;
  const { collection, Fields, Preview } = definition;
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const listPath = getListPath(collection);
  const hasSidePreview = useMediaQuery(SIDE_PREVIEW_MEDIA_QUERY, undefined, { getInitialValueInEffect: false });
  const { form, savedItem, remoteChange, saveError, isSaving, isUploading, saveValues, rebaseValues } = useContentForm(
    definition,
    initialValues,
    initialItem,
  );
  const metadata = savedItem?.metadata;
  const isRetired = metadata?.status === 'retired';
  useHotkeys([['mod+S', saveValues]], []);

  const previewProps = { Preview, values: form.values, metadata };
  const actions = (
    <>
      <Switch
        size="md"
        label={t('form.publish')}
        disabled={isRetired && !form.values.published}
        {...form.getInputProps('published', { type: 'checkbox' })}
      />
      <Divider orientation="vertical" my={4} mx={4} />
      {!hasSidePreview && <PreviewDrawer {...previewProps} />}
      {metadata && <ItemMenu definition={definition} metadata={metadata} form={form} onItemChange={rebaseValues} />}
      <Button component={Link} to={listPath} variant="default" visibleFrom="lg">
        {t('common.cancel')}
      </Button>
      <Button leftSection={<Check size={16} />} loading={isSaving} disabled={isUploading} onClick={saveValues}>
        {t('form.save')}
      </Button>
    </>
  );

  return (
    <Page
      title={
        savedItem ? getDisplayName(savedItem.values.name ?? savedItem.values.title) : t(`collections.${collection}.new`)
      }
      parent={{ label: t(`collections.${collection}.title`), to: listPath }}
      badge={
        hasUnsavedChanges(form) && (
          <Badge color="gray" flex="none">
            {t('form.unsavedChanges')}
          </Badge>
        )
      }
      actions={actions}
      aside={hasSidePreview && <PreviewPanel {...previewProps} />}
    >
      {/* Saving a new item opens its own page, which would drop anything typed meanwhile. */}
      <Stack gap="sm" inert={isSaving && !savedItem}>
        {isRetired && <RetiredAlert definition={definition} id={metadata.id} onItemChange={rebaseValues} />}
        <SaveErrorAlert error={saveError} fieldErrors={form.errors} />
        {remoteChange && <RemoteChangeAlert change={remoteChange} form={form} />}
        {notice}
        <Fields form={form} />
      </Stack>
      <UnsavedChangesGuard form={form} />
    </Page>
  );
}
