import 'dayjs/locale/ja';

import { MantineProvider } from '@mantine/core';
import { DatesProvider } from '@mantine/dates';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './api/query-client';
import { router } from './router';
import { createEditorTheme, resolveCssVariables } from './theme';

export function EditorRoot(): ReactNode {
  const { t, i18n } = useTranslation();

  return (
    <MantineProvider theme={createEditorTheme(t)} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
      <DatesProvider settings={{ locale: i18n.language, firstDayOfWeek: 0, weekendDays: [] }}>
        <QueryClientProvider client={queryClient}>
          <Notifications position="bottom-right" containerWidth={360} limit={3} />
          <RouterProvider router={router} />
        </QueryClientProvider>
      </DatesProvider>
    </MantineProvider>
  );
}
