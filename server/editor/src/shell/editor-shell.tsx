import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import { SessionBoundary } from '../session/session-boundary';
import { Navigation } from './navigation';
import classes from './shell.module.css';

export function EditorShell(): ReactNode {
  return (
    <SessionBoundary>
      <div className={classes.layout}>
        <Box className={classes.sidebar} visibleFrom="md">
          <Navigation />
        </Box>
        <main className={classes.main}>
          <Outlet />
        </main>
      </div>
      <ScrollRestoration />
    </SessionBoundary>
  );
}
