import { Alert, Anchor, Stack, Text } from '@mantine/core';
import type { FormErrors } from '@mantine/form';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getFieldErrors, isAccessDenied } from '../../api/api-error';
import { getFieldLabel, parseFieldPath } from './field-path';

/** Moves to the input of `path`, or else to the section of its top-level field. */
function focusField(path: string): void {
  const element =
    document.querySelector<HTMLElement>(`[data-path="${CSS.escape(path)}"]`) ??
    document.querySelector<HTMLElement>(`[data-path="${parseFieldPath(path).field ?? ''}"]`);
  element?.scrollIntoView({ block: 'center' });
  element?.focus();
}

/** Lists the field errors that remain, or says why the request failed. */
export function SaveErrorAlert({ error, fieldErrors }: { error: Error | null; fieldErrors: FormErrors }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;

  if (Object.keys(getFieldErrors(error)).length === 0) {
    return (
      <Alert color="red" icon={<CircleAlert />} title={t('form.saveFailed')}>
        {isAccessDenied(error) ? t('form.saveAfterSignIn') : getErrorMessage(error)}
      </Alert>
    );
  }

  const entries = Object.entries(fieldErrors);
  if (entries.length === 0) return null;
  return (
    <Alert color="red" icon={<CircleAlert />} title={t('form.invalidFields', { count: entries.length })}>
      <Stack gap={4}>
        {entries.map(([path, message]) => (
          <Text key={path} size="sm">
            <Anchor
              component="button"
              inherit
              c="inherit"
              fw={700}
              underline="always"
              mr="xs"
              onClick={() => focusField(path)}
            >
              {getFieldLabel(path, t)}
            </Anchor>
            {message}
          </Text>
        ))}
      </Stack>
    </Alert>
  );
}
