import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { t as translate } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasStatus } from '../api/api-error';
import type { Language } from '../api/api-types';
import { apiClient, getResponseData } from '../api/client';
import { useEditorLanguage } from '../i18n/use-editor-language';
import { showSuccess } from '../ui/notifications';

async function requestCode(email: string, language: Language): Promise<void> {
  await getResponseData(apiClient.POST('/auth/code', { body: { email, language } }));
}

/** Exchanges the code for an HttpOnly cookie. The token is never stored where a script could read it. */
async function createSession(email: string, code: string): Promise<void> {
  const body = { email, code: code.normalize('NFKC').replaceAll(/\s/g, '') };
  const { token } = await getResponseData(apiClient.POST('/auth/verify', { body }));
  await getResponseData(apiClient.POST('/admin/session', { headers: { Authorization: `Bearer ${token}` } }));
}

function getCodeErrorMessage(error: Error): string {
  if (hasStatus(error, 401) || hasStatus(error, 422)) return translate('session.codeInvalid');
  return hasStatus(error, 403) ? translate('session.notStaff') : getErrorMessage(error);
}

export function SignInForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation();
  const language = useEditorLanguage();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm({ initialValues: { email: initialEmail } });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestCode(email, language),
    onSuccess: () => setIsCodeSent(true),
    onError: (error) =>
      form.setFieldError('email', hasStatus(error, 422) ? t('session.emailInvalid') : getErrorMessage(error)),
  });

  if (isCodeSent) return <CodeForm email={form.values.email} onBack={() => setIsCodeSent(false)} />;
  return (
    <form noValidate onSubmit={form.onSubmit(({ email }) => codeRequest.mutate(email))}>
      <Stack>
        <TextInput
          type="email"
          autoComplete="email"
          size="md"
          label={t('session.email')}
          {...form.getInputProps('email')}
        />
        <Button type="submit" size="md" loading={codeRequest.isPending}>
          {t('session.sendCode')}
        </Button>
      </Stack>
    </form>
  );
}

function CodeForm({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useEditorLanguage();
  const form = useForm({ initialValues: { code: '' } });
  const verification = useMutation({
    mutationFn: (code: string) => createSession(email, code),
    onError: (error) => form.setFieldError('code', getCodeErrorMessage(error)),
  });
  const codeRequest = useMutation({
    mutationFn: () => requestCode(email, language),
    onSuccess: () => showSuccess(t('session.codeResent')),
  });

  return (
    <form onSubmit={form.onSubmit(({ code }) => verification.mutate(code))}>
      <Stack>
        <Text size="sm">{t('session.codeSent', { email })}</Text>
        <TextInput
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          size="md"
          label={t('session.code')}
          styles={{ input: { letterSpacing: '0.4em', fontWeight: 600 } }}
          {...form.getInputProps('code')}
        />
        <Button type="submit" size="md" loading={verification.isPending}>
          {t('session.signIn')}
        </Button>
        <Group justify="space-between" gap={0}>
          <Button variant="subtle" color="gray" px="xs" onClick={onBack}>
            {t('session.changeEmail')}
          </Button>
          <Button variant="subtle" px="xs" loading={codeRequest.isPending} onClick={() => codeRequest.mutate()}>
            {t('session.resendCode')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
