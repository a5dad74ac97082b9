import { Center, Loader, Modal, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sessionQuery } from '../api/queries';
import { LoadErrorMessage } from '../ui/query-boundary';
import { SignInForm } from './sign-in-form';
import { SignInPage } from './sign-in-page';
import { CurrentUserContext } from './use-current-user';

/** Above other dialogs, and below notifications. */
const SIGN_IN_DIALOG_Z_INDEX = 350;

/** Requires a staff session. When one expires, `children` stay mounted behind a dialog, so a form keeps its text. */
export function SessionBoundary({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { data: sessionUser, error, refetch } = useQuery(sessionQuery);
  const [lastUser, setLastUser] = useState(sessionUser);
  if (sessionUser && sessionUser !== lastUser) setLastUser(sessionUser);
  const isSignedOut = sessionUser === null;

  if (!lastUser && isSignedOut) return <SignInPage />;
  if (!lastUser) {
    return (
      <Center component="main" mih="100dvh">
        {error ? (
          <LoadErrorMessage error={error} onRetry={() => void refetch()} />
        ) : (
          <Loader role="status" aria-label={t('common.loading')} />
        )}
      </Center>
    );
  }
  return (
    <CurrentUserContext value={lastUser}>
      {children}
      <Modal
        opened={isSignedOut}
        title={t('session.expired')}
        zIndex={SIGN_IN_DIALOG_Z_INDEX}
        withCloseButton={false}
        onClose={noop}
      >
        <Text size="sm" mb="md">
          {t('session.expiredDescription')}
        </Text>
        <SignInForm initialEmail={lastUser.email} />
      </Modal>
    </CurrentUserContext>
  );
}
