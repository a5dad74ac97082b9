import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useJapanDate } from '@/hooks/use-japan-date';
import { useActiveClosure, useOpeningLabel } from '@/hooks/use-spot-status';
import { isAffectedByHoliday } from '@/lib/opening-hours';
import type { Spot } from '@/services/api-types';

/** Says whether the spot is open now. A closure overrides the hours; unknown hours show nothing. Place it in a row. */
export function SpotStatusBadge({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation();
  const today = useJapanDate();
  const closure = useActiveClosure(spot);
  const openingLabel = useOpeningLabel(spot);

  if (closure) return <Badge tone="danger" label={t(`spot.closure.${closure.reason}`)} />;
  if (!openingLabel) return null;
  if (isAffectedByHoliday(spot.openingHours, today)) return <Badge tone="warning" label={t('spot.hours.mayDiffer')} />;
  return <Badge {...openingLabel} />;
}
