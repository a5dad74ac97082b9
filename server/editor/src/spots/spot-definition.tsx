import { Menu } from '@mantine/core';
import { QrCode } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { createEmptySpotFields } from '../../../src/common/empty-spot';
import type { ContentDefinition } from '../content/content-definition';
import type { SpotValues } from '../content/content-values';
import { SpotFields } from './spot-fields';
import { SpotPreview } from './spot-preview';

function SignMenuItem({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Menu.Item component={Link} to={`/spots/${id}/sign`} leftSection={<QrCode size={16} />}>
      {t('sign.title')}
    </Menu.Item>
  );
}

export const spotDefinition: ContentDefinition<SpotValues> = {
  collection: 'spots',
  emptyValues: { ...createEmptySpotFields(), genre: null, city: null, lat: '', lng: '' },
  Fields: SpotFields,
  Preview: SpotPreview,
  MenuItems: SignMenuItem,
};
