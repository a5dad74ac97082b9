import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/device-context';
import type { ViewRef } from '@/device/view-capture';
import { useShowToast } from '@/hooks/use-toast';
import { createPhotoExporter, GalleryPermissionError } from '@/services/photo-exporter';

export type ExportFailure = 'saveDenied' | 'saveFailed' | 'shareFailed';

export type PhotoExport = {
  pendingAction: 'save' | 'share' | null;
  failure: ExportFailure | null;
  isSaved: boolean;
  savePhoto: () => Promise<void>;
  sharePhoto: () => Promise<void>;
};

/** Saves or shares the view in `compositeRef`. `photoUri` must not change; its file is deleted on unmount. */
export function usePhotoExport(photoUri: string, compositeRef: ViewRef): PhotoExport {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useShowToast();
  const [exporter] = useState(() => createPhotoExporter(device, photoUri));
  const [pendingAction, setPendingAction] = useState<PhotoExport['pendingAction']>(null);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    return () => void exporter.deleteTemporaryFiles();
  }, [exporter]);

  async function savePhoto(): Promise<void> {
    setPendingAction('save');
    setFailure(null);
    try {
      await exporter.savePhoto(compositeRef);
      setIsSaved(true);
      showToast({ message: t('frame.photo.savedMessage') });
    } catch (error) {
      setFailure(error instanceof GalleryPermissionError ? 'saveDenied' : 'saveFailed');
    }
    setPendingAction(null);
  }

  async function sharePhoto(): Promise<void> {
    setPendingAction('share');
    setFailure(null);
    try {
      await exporter.sharePhoto(compositeRef);
    } catch {
      setFailure('shareFailed');
    }
    setPendingAction(null);
  }

  return { pendingAction, failure, isSaved, savePhoto, sharePhoto };
}
