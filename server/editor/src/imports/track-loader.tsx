import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { Route, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_MEGABYTES } from '../../../src/admin/files/limits';
import { getErrorMessage } from '../api/api-error';
import { FileDropzone } from './file-dropzone';
import { analyzeTrack } from './imports-api';
import { TrackPreview, type LoadedTrack } from './track-preview';

/** A button that opens a dialog for taking a course's line, and optionally its stops, from a GPX or KML file. */
export function TrackLoader({ onLoad }: { onLoad: (track: LoadedTrack) => void }): ReactNode {
  const { t } = useTranslation();
  // The dialog shows the error beside the dropzone, in place of the default notification.
  const analysis = useMutation({ mutationFn: analyzeTrack, onError: noop });
  const [isOpen, { open, close }] = useDisclosure(false, { onOpen: analysis.reset });

  function loadTrack(track: LoadedTrack): void {
    onLoad(track);
    close();
  }

  return (
    <>
      <Button variant="light" size="xs" leftSection={<Upload size={14} />} onClick={open}>
        {t('imports.track.open')}
      </Button>
      <Modal opened={isOpen} title={t('imports.track.open')} size={720} onClose={close}>
        {analysis.data ? (
          <TrackPreview track={analysis.data} onLoad={loadTrack} onRestart={analysis.reset} />
        ) : (
          <FileDropzone
            icon={Route}
            label={t('imports.track.choose')}
            hint={t('imports.track.hint', { maxMegabytes: MAX_IMPORT_MEGABYTES })}
            isLoading={analysis.isPending}
            errorMessage={analysis.error ? getErrorMessage(analysis.error) : undefined}
            onSelect={analysis.mutate}
          />
        )}
      </Modal>
    </>
  );
}
