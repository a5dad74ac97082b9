import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextInputSheet } from '@/components/ui/text-input-sheet';
import { useSavedLocationActions } from '@/hooks/use-saved-locations';
import { MAX_LABEL_LENGTH } from '@/lib/user-records';
import type { SavedLocation } from '@/services/api-types';

type RenameLocationSheetProps = { location: SavedLocation; isOpen: boolean; onClose: () => void };

export function RenameLocationSheet({ location, ...sheetProps }: RenameLocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { renameLocation } = useSavedLocationActions();

  return (
    <TextInputSheet
      {...sheetProps}
      title={t('favorite.location.rename')}
      label={t('favorite.location.label')}
      initialValue={location.label}
      maxLength={MAX_LABEL_LENGTH}
      onSave={(label) => renameLocation(location, label)}
    />
  );
}
