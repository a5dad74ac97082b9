import { Button, Paper, Select, Table } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';

import type { User } from '../api/api-types';
import { useCurrentUser } from '../session/use-current-user';
import { Page } from '../shell/page';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { showSuccess } from '../ui/notifications';
import { QueryBoundary } from '../ui/query-boundary';
import { UserSummary } from '../ui/user-summary';
import { AddStaffDialog } from './add-staff-dialog';
import { assignRole, fetchStaff, removeStaffMember, STAFF_ROLES } from './staff-api';

export function StaffPage(): ReactNode {
  const { t } = useTranslation();
  const isAdministrator = useCurrentUser().role === 'admin';
  const query = useQuery({ queryKey: ['staff'], queryFn: fetchStaff, enabled: isAdministrator });
  const [isAdding, { open, close }] = useDisclosure();

  if (!isAdministrator) return <Navigate replace to="/" />;
  return (
    <Page
      title={t('staff.title')}
      actions={
        <Button leftSection={<Plus size={16} />} onClick={open}>
          {t('staff.add')}
        </Button>
      }
    >
      <Paper withBorder radius={8} px="md" py="xs">
        <QueryBoundary query={query} skeletonHeight={52}>
          {(members) => (
            <Table layout="fixed" verticalSpacing="sm">
              <Table.Thead>
                <Table.Tr>
                  <Table.Th>{t('staff.member')}</Table.Th>
                  <Table.Th w={190}>{t('staff.role')}</Table.Th>
                  <Table.Td w={120} />
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {members.map((member) => (
                  <StaffRow key={member.id} member={member} />
                ))}
              </Table.Tbody>
            </Table>
          )}
        </QueryBoundary>
      </Paper>
      {isAdding && <AddStaffDialog onClose={close} />}
    </Page>
  );
}

function StaffRow({ member: { id, email, displayName, role } }: { member: User }): ReactNode {
  const { t } = useTranslation();
  const [isRemoving, { open, close }] = useDisclosure();
  const roleChange = useMutation({ mutationFn: assignRole, onSuccess: () => showSuccess(t('staff.roleChanged')) });
  const removal = useMutation({
    mutationFn: () => removeStaffMember(id),
    onSuccess: () => showSuccess(t('staff.removed', { email })),
    onSettled: close,
  });

  return (
    <Table.Tr>
      <Table.Td>
        <UserSummary name={displayName} detail={email} />
      </Table.Td>
      <Table.Td>
        <Select
          aria-label={`${t('staff.role')} (${email})`}
          allowDeselect={false}
          data={STAFF_ROLES.map((value) => ({ value, label: t(`staff.roles.${value}`) }))}
          value={STAFF_ROLES.find((value) => value === role)}
          onChange={(nextRole) => {
            if (nextRole && nextRole !== role) roleChange.mutate({ email, role: nextRole });
          }}
        />
      </Table.Td>
      <Table.Td ta="right">
        <Button variant="subtle" color="red" aria-label={t('common.removeItem', { name: email })} onClick={open}>
          {t('common.remove')}
        </Button>
        {isRemoving && (
          <ConfirmDialog
            title={t('staff.removeTitle')}
            description={t('staff.removeDescription', { email })}
            confirmLabel={t('common.remove')}
            isPending={removal.isPending}
            onConfirm={() => removal.mutate()}
            onCancel={close}
          />
        )}
      </Table.Td>
    </Table.Tr>
  );
}
