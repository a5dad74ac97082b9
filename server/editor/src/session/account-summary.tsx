import { ActionIcon, Group, Tooltip } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { apiClient, getResponseData } from '../api/client';
import { UserSummary } from '../ui/user-summary';
import { useCurrentUser } from './use-current-user';

export function AccountSummary(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useMutation({
    mutationFn: () => getResponseData(apiClient.DELETE('/admin/session')),
    // A page load discards everything that this user had on screen.
    onSuccess: () => window.location.assign(import.meta.env.BASE_URL),
  });

  return (
    <Group gap={0} wrap="nowrap">
      <UserSummary
        name={user.displayName}
        detail={t(user.role === 'admin' ? 'staff.roles.admin' : 'staff.roles.editor')}
      />
      <Tooltip label={t('session.signOut')}>
        <ActionIcon aria-label={t('session.signOut')} loading={signOut.isPending} onClick={() => signOut.mutate()}>
          <LogOut size={18} />
        </ActionIcon>
      </Tooltip>
    </Group>
  );
}
