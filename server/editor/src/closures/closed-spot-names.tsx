import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import type { SpotClosure } from '../api/api-types';
import { useSpotsById } from '../api/queries';
import { useDisplayName } from '../i18n/use-display-name';

export function ClosedSpotNames({ items }: { items: SpotClosure[] }): ReactNode {
  const getDisplayName = useDisplayName();
  const spotsById = useSpotsById();

  return (
    <Text span inherit lineClamp={2}>
      {items.map((item) => getDisplayName(spotsById.get(item.spotId)?.name)).join(' / ')}
    </Text>
  );
}
