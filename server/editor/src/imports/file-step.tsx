import { List, Paper } from '@mantine/core';
import { Check, FileSpreadsheet } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_MEGABYTES, MAX_ROW_COUNT } from '../../../src/admin/files/limits';
import { getColor } from '../theme';
import { CardColumns } from '../ui/card-layout';
import { SectionCard } from '../ui/section-card';
import { ExportMenu } from './export-menu';
import { FileDropzone } from './file-dropzone';
import type { SpreadsheetCollection } from './imports-api';
import { StepPage } from './step-page';

type FileStepProps = { collection: SpreadsheetCollection; onSelect: (file: File) => void };

export function FileStep({ collection, onSelect }: FileStepProps): ReactNode {
  const { t } = useTranslation();

  return (
    <StepPage collection={collection} step="file" actions={<ExportMenu collection={collection} />}>
      <Paper withBorder radius={8} p="md">
        <FileDropzone
          icon={FileSpreadsheet}
          label={t('imports.file.choose')}
          hint={t('imports.file.limits', { maxMegabytes: MAX_IMPORT_MEGABYTES, maxRowCount: MAX_ROW_COUNT })}
          onSelect={onSelect}
        />
      </Paper>
      <CardColumns>
        <GuideCard
          title={t('imports.formats.title')}
          lines={[
            t(`imports.formats.custom.${collection}`),
            t(`imports.formats.municipal.${collection}`),
            t('imports.formats.exported'),
          ]}
        />
        <GuideCard
          title={t('imports.rules.title')}
          lines={[
            t('imports.rules.preview'),
            t('imports.rules.drafts'),
            t('imports.rules.emptyCells'),
            t('imports.rules.duplicates'),
          ]}
        />
      </CardColumns>
    </StepPage>
  );
}

function GuideCard({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <SectionCard title={title}>
      <List
        size="sm"
        spacing="xs"
        icon={<Check size={16} color={getColor('success')} style={{ marginTop: 3 }} />}
        styles={{ itemWrapper: { alignItems: 'flex-start' } }}
      >
        {lines.map((line) => (
          <List.Item key={line}>{line}</List.Item>
        ))}
      </List>
    </SectionCard>
  );
}
