import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { TextInputSheet } from '@/components/ui/text-input-sheet';
import { useIsAtSavedLocationLimit, useSavedLocationActions } from '@/hooks/use-saved-locations';
import type { Coordinates } from '@/lib/geo';
import { truncateText } from '@/lib/text-input';
import { MAX_LABEL_LENGTH, MAX_SAVED_LOCATION_COUNT } from '@/lib/user-records';

type AddLocationSheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  /** Saving is disabled while this is null. */
  coordinates: Coordinates | null;
  initialLabel: string;
  suggestions?: string[];
  onClose: () => void;
}>;

export function AddLocationSheet({
  coordinates,
  initialLabel,
  children,
  ...sheetProps
}: AddLocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { addLocation } = useSavedLocationActions();
  const isAtLimit = useIsAtSavedLocationLimit();

  return (
    <TextInputSheet
      {...sheetProps}
      label={t('favorite.location.label')}
      initialValue={truncateText(initialLabel, MAX_LABEL_LENGTH)}
      maxLength={MAX_LABEL_LENGTH}
      onSave={coordinates && !isAtLimit ? (label) => addLocation(label, coordinates) : null}
    >
      {isAtLimit ? (
        <Notice
          icon={MapPinOff}
          message={t('favorite.location.limitReached', { maxCount: MAX_SAVED_LOCATION_COUNT })}
        />
      ) : (
        children
      )}
    </TextInputSheet>
  );
}
