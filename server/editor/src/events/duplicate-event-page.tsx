import { Alert } from '@mantine/core';
import { Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventValues } from '../content/content-values';
import { ContentForm } from '../content/form/content-form';
import { ItemLoader } from '../content/form/item-pages';
import { addOneYear } from '../lib/dates';
import { eventDefinition } from './event-definition';

function copyToNextYear({ startDate, endDate, ...event }: EventValues): EventValues {
  return {
    ...event,
    startDate: startDate && addOneYear(startDate),
    endDate: endDate && addOneYear(endDate),
    published: false,
  };
}

/** The form of a new event, filled in from an existing one. */
export function DuplicateEventPage(): ReactNode {
  const { t } = useTranslation();
  const notice = (
    <Alert color="yellow" icon={<Copy />}>
      {t('event.duplicateNotice')}
    </Alert>
  );

  return (
    <ItemLoader definition={eventDefinition}>
      {({ values }) => (
        <ContentForm
          definition={eventDefinition}
          initialValues={copyToNextYear(values)}
          initialItem={null}
          notice={notice}
        />
      )}
    </ItemLoader>
  );
}
