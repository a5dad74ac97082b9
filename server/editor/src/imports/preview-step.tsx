import { Button, Paper } from '@mantine/core';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { Check } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasStatus } from '../api/api-error';
import { useEditorLanguage } from '../i18n/use-editor-language';
import { MascotMessage } from '../ui/mascot-message';
import { QueryBoundary } from '../ui/query-boundary';
import { FileCard } from './file-card';
import { filterRows } from './import-rows';
import { sendImport, type ImportOptions, type ImportReport, type SpreadsheetCollection } from './imports-api';
import { PreviewRowsCard } from './preview-rows-card';
import { StepPage } from './step-page';

type PreviewStepProps = {
  collection: SpreadsheetCollection;
  file: File;
  onApply: (report: ImportReport) => void;
  onRestart: () => void;
};

export function PreviewStep({ collection, file, onApply, onRestart }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const language = useEditorLanguage();
  const [options, setOptions] = useState<ImportOptions>({ defaultGenre: 'sight' });
  const preview = useQuery({
    queryKey: [collection, 'import-preview', file.name, options, language],
    queryFn: () => sendImport({ collection, file, ...options, isDryRun: true }),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  const application = useMutation({
    mutationFn: () => sendImport({ collection, file, ...options, isDryRun: false }),
    onSuccess: onApply,
  });
  const rows = preview.data?.rows ?? [];
  const changeCount = filterRows(rows, 'create').length + filterRows(rows, 'update').length;

  if (preview.error && hasStatus(preview.error, 422)) {
    return (
      <StepPage collection={collection} step="file">
        <Paper withBorder radius={8} role="alert">
          <MascotMessage
            pose="sleeping"
            title={t('imports.preview.refused', { fileName: file.name })}
            description={getErrorMessage(preview.error)}
            action={<Button onClick={onRestart}>{t('imports.file.chooseAnother')}</Button>}
          />
        </Paper>
      </StepPage>
    );
  }

  const actions = (
    <>
      <Button variant="default" disabled={application.isPending} onClick={onRestart}>
        {t('imports.file.chooseAnother')}
      </Button>
      <Button
        leftSection={<Check size={16} />}
        disabled={changeCount === 0 || preview.isFetching}
        loading={application.isPending}
        onClick={() => application.mutate()}
      >
        {t('imports.preview.apply', { count: changeCount })}
      </Button>
    </>
  );
  return (
    <StepPage collection={collection} step="preview" actions={actions}>
      <QueryBoundary query={preview}>
        {(report) => (
          <>
            <FileCard
              collection={collection}
              fileName={file.name}
              report={report}
              options={options}
              onChange={setOptions}
            />
            <PreviewRowsCard rows={report.rows} isLoading={preview.isFetching} />
          </>
        )}
      </QueryBoundary>
    </StepPage>
  );
}
