import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentStatus } from '../api/api-types';

const STATUS_COLORS: Record<ContentStatus, string> = { published: 'green', draft: 'gray', retired: 'red' };

export function StatusBadge({ status }: { status: ContentStatus }): ReactNode {
  const { t } = useTranslation();

  return (
    <Badge color={STATUS_COLORS[status]} flex="none">
      {t(`statuses.${status}`)}
    </Badge>
  );
}
