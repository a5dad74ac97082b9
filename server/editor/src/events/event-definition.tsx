import { Menu } from '@mantine/core';
import { Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { ContentDefinition } from '../content/content-definition';
import type { EventValues } from '../content/content-values';
import { createEmptyText } from '../lib/localized-text';
import { EventFields } from './event-fields';
import { EventPreview } from './event-preview';

function DuplicateMenuItem({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Menu.Item component={Link} to={`/events/${id}/duplicate`} leftSection={<Copy size={16} />}>
      {t('event.duplicate')}
    </Menu.Item>
  );
}

export const eventDefinition: ContentDefinition<EventValues> = {
  collection: 'events',
  emptyValues: {
    title: createEmptyText(),
    description: createEmptyText(),
    sourceNote: createEmptyText(),
    startDate: null,
    endDate: null,
    city: null,
    venueSpotId: null,
    published: false,
  },
  Fields: EventFields,
  Preview: EventPreview,
  MenuItems: DuplicateMenuItem,
};
