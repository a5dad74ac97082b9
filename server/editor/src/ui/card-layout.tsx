import { Paper } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

import classes from './card-layout.module.css';

/** An untitled card with one row of fields. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Paper withBorder radius={8} className={classes.fieldRow}>
      {children}
    </Paper>
  );
}

/** Two cards side by side, or stacked on a narrow page. */
export function CardColumns({ children }: PropsWithChildren): ReactNode {
  return <div className={classes.cardColumns}>{children}</div>;
}

/** Two stacked cards, of which the second fills the column. */
export function CardRows({ children }: PropsWithChildren): ReactNode {
  return <div className={classes.cardRows}>{children}</div>;
}
