import { Button, Group, Modal, Radio, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/api-error';
import { showSuccess } from '../ui/notifications';
import { assignRole, STAFF_ROLES, type RoleAssignment } from './staff-api';

export function AddStaffDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<RoleAssignment>({ initialValues: { email: '', role: 'editor' } });
  const addition = useMutation({
    mutationFn: assignRole,
    onSuccess: ({ email }) => {
      showSuccess(t('staff.added', { email }));
      onClose();
    },
    onError: (error) => form.setFieldError('email', getErrorMessage(error)),
  });

  return (
    <Modal opened title={t('staff.add')} onClose={onClose}>
      <form noValidate onSubmit={form.onSubmit((values) => addition.mutate(values))}>
        <Stack>
          <TextInput
            data-autofocus
            required
            type="email"
            label={t('session.email')}
            description={t('staff.emailHint')}
            {...form.getInputProps('email')}
          />
          <Radio.Group label={t('staff.role')} {...form.getInputProps('role')}>
            {STAFF_ROLES.map((role) => (
              <Radio
                key={role}
                mt="xs"
                value={role}
                label={t(`staff.roles.${role}`)}
                description={t(`staff.roleHints.${role}`)}
              />
            ))}
          </Radio.Group>
          <Group justify="flex-end" gap="sm">
            <Button variant="default" onClick={onClose}>
              {t('common.cancel')}
            </Button>
            <Button type="submit" loading={addition.isPending}>
              {t('common.add')}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
