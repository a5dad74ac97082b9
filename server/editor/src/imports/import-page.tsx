import { useState, type ReactNode } from 'react';

import { FileStep } from './file-step';
import type { ImportReport, SpreadsheetCollection } from './imports-api';
import { PreviewStep } from './preview-step';
import { ResultStep } from './result-step';

type ImportState = { step: 'file' } | { step: 'preview'; file: File } | { step: 'result'; report: ImportReport };

export function ImportPage({ collection }: { collection: SpreadsheetCollection }): ReactNode {
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const restartImport = (): void => setState({ step: 'file' });

  switch (state.step) {
    case 'file':
      return <FileStep collection={collection} onSelect={(file) => setState({ step: 'preview', file })} />;
    case 'preview':
      return (
        <PreviewStep
          collection={collection}
          file={state.file}
          onApply={(report) => setState({ step: 'result', report })}
          onRestart={restartImport}
        />
      );
    case 'result':
      return <ResultStep collection={collection} report={state.report} onRestart={restartImport} />;
  }
}
