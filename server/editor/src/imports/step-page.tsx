import { Stack, Stepper } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getListPath } from '../content/list/list-path';
import { Page } from '../shell/page';
import type { SpreadsheetCollection } from './imports-api';

const STEPS = ['file', 'preview', 'result'] as const;

type StepPageProps = {
  collection: SpreadsheetCollection;
  step: (typeof STEPS)[number];
  actions?: ReactNode;
  children: ReactNode;
};

/** The page around one step of an import. */
export function StepPage({ collection, step, actions, children }: StepPageProps): ReactNode {
  const { t } = useTranslation();
  const parent = { label: t(`collections.${collection}.title`), to: getListPath(collection) };

  return (
    <Page title={t('imports.title')} parent={parent} actions={actions}>
      <Stack gap="sm">
        <Stepper active={STEPS.indexOf(step)} size="sm" iconSize={32} w="100%" maw={620} mx="auto" py="xs">
          {STEPS.map((name) => (
            <Stepper.Step key={name} label={t(`imports.steps.${name}`)} aria-current={name === step && 'step'} />
          ))}
        </Stepper>
        {children}
      </Stack>
    </Page>
  );
}
