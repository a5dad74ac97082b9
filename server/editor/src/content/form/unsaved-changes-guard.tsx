import { useWindowEvent } from '@mantine/hooks';
import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';

import { ConfirmDialog } from '../../ui/confirm-dialog';

type FormSnapshots = { getValues: () => unknown; getInitialValues: () => unknown };

export function hasUnsavedChanges(form: FormSnapshots): boolean {
  return !isEqual(form.getValues(), form.getInitialValues());
}

export function DiscardChangesDialog(props: { onConfirm: () => void; onCancel: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t('unsaved.title')}
      description={t('unsaved.description')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keepEditing')}
      {...props}
    />
  );
}

/** Asks before a link, the back button or closing the tab discards changes. */
export function UnsavedChangesGuard({ form }: { form: FormSnapshots }): ReactNode {
  const blocker = useBlocker(() => hasUnsavedChanges(form));

  useWindowEvent('beforeunload', (event) => {
    if (hasUnsavedChanges(form)) event.preventDefault();
  });

  if (blocker.state !== 'blocked') return null;
  return <DiscardChangesDialog onConfirm={() => blocker.proceed()} onCancel={() => blocker.reset()} />;
}
