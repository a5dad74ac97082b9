import { Button } from '@mantine/core';
import { Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { ExportMenu } from './export-menu';
import type { SpreadsheetCollection } from './imports-api';

/** The import and export buttons in the header of a list. */
export function SpreadsheetActions({ collection }: { collection: SpreadsheetCollection }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Button component={Link} to={`/${collection}/import`} variant="default" leftSection={<Upload size={16} />}>
        {t('imports.open')}
      </Button>
      <ExportMenu collection={collection} />
    </>
  );
}
