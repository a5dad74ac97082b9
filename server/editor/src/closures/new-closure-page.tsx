import { Button, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Megaphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { getFieldErrors } from '../api/api-error';
import type { Closure, LocalizedText } from '../api/api-types';
import { apiClient, getResponseData } from '../api/client';
import { spotOptionsQuery } from '../api/queries';
import { LocalizedFields } from '../content/form/localized-fields';
import { UnsavedChangesGuard } from '../content/form/unsaved-changes-guard';
import { createClosure } from '../lib/closures';
import { getToday } from '../lib/dates';
import { createEmptyText } from '../lib/localized-text';
import { Page } from '../shell/page';
import { CardColumns } from '../ui/card-layout';
import { showError, showSuccess } from '../ui/notifications';
import { QueryBoundary } from '../ui/query-boundary';
import { SectionCard } from '../ui/section-card';
import { ClosureFields } from './closure-fields';
import { SpotChecklist } from './spot-checklist';

type Announcement = { spotIds: string[]; closure: Closure; body: LocalizedText };

/** Announces one closure for many spots. */
export function NewClosurePage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const spotsQuery = useQuery(spotOptionsQuery);
  const form = useForm<Announcement>({
    initialValues: { spotIds: [], closure: createClosure(getToday()), body: createEmptyText() },
  });
  const { spotIds, body } = form.values;
  const announcement = useMutation({
    mutationFn: () => getResponseData(apiClient.POST('/admin/closures', { body: form.getValues() })),
    onSuccess: async () => {
      showSuccess(t('closures.announced', { count: spotIds.length }));
      form.setInitialValues(form.getValues());
      await navigate('/closures');
    },
    onError: (error) => {
      form.setErrors(getFieldErrors(error));
      showError(error);
    },
  });

  return (
    <Page
      title={t('closures.new')}
      parent={{ label: t('closures.title'), to: '/closures' }}
      actions={
        <Button
          leftSection={<Megaphone size={16} />}
          disabled={spotIds.length === 0}
          loading={announcement.isPending}
          onClick={() => announcement.mutate()}
        >
          {t('closures.announce', { count: spotIds.length })}
        </Button>
      }
    >
      <CardColumns>
        <SectionCard
          title={t('closures.chooseSpots')}
          hint={t('common.selectedCount', { selectedCount: spotIds.length })}
        >
          <QueryBoundary query={spotsQuery} skeletonCount={10} skeletonHeight={36}>
            {(spots) => (
              <SpotChecklist
                spots={spots}
                selectedIds={spotIds}
                onSelect={(ids) => form.setFieldValue('spotIds', ids)}
              />
            )}
          </QueryBoundary>
        </SectionCard>
        <SectionCard title={t('closures.chooseReason')}>
          <Stack gap="sm">
            <ClosureFields form={form} path="closure" />
            <LocalizedFields form={form} rows={[{ path: 'body', label: t('closures.note'), text: body, minRows: 3 }]} />
          </Stack>
        </SectionCard>
      </CardColumns>
      <UnsavedChangesGuard form={form} />
    </Page>
  );
}
