import type { ReactNode } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';

import { ClosuresPage } from './closures/closures-page';
import { NewClosurePage } from './closures/new-closure-page';
import type { ContentDefinition } from './content/content-definition';
import type { ContentValues } from './content/content-values';
import { EditItemPage, NewItemPage } from './content/form/item-pages';
import { ListPage } from './content/list/list-page';
import { courseDefinition } from './courses/course-definition';
import { DashboardPage } from './dashboard/dashboard-page';
import { DuplicateEventPage } from './events/duplicate-event-page';
import { eventDefinition } from './events/event-definition';
import { frameDefinition } from './frames/frame-definition';
import { ImportPage } from './imports/import-page';
import { SpreadsheetActions } from './imports/spreadsheet-actions';
import { EditorShell } from './shell/editor-shell';
import { NotFoundPage, RenderErrorPage } from './shell/fallback-pages';
import { SignPage } from './spots/sign-page';
import { spotDefinition } from './spots/spot-definition';
import { StaffPage } from './staff/staff-page';

/** The pages are keyed, so that no state carries over from one collection to the next. */
function createContentRoutes<Values extends ContentValues>(
  definition: ContentDefinition<Values>,
  listActions?: ReactNode,
): RouteObject[] {
  const { collection } = definition;
  return [
    { path: collection, element: <ListPage key={collection} collection={collection} actions={listActions} /> },
    { path: `${collection}/new`, element: <NewItemPage key={collection} definition={definition} /> },
    { path: `${collection}/:id`, element: <EditItemPage key={collection} definition={definition} /> },
  ];
}

const pageRoutes: RouteObject[] = [
  { index: true, element: <DashboardPage /> },
  ...createContentRoutes(spotDefinition, <SpreadsheetActions collection="spots" />),
  { path: 'spots/import', element: <ImportPage key="spots" collection="spots" /> },
  { path: 'spots/:id/sign', element: <SignPage /> },
  ...createContentRoutes(courseDefinition),
  ...createContentRoutes(eventDefinition, <SpreadsheetActions collection="events" />),
  { path: 'events/import', element: <ImportPage key="events" collection="events" /> },
  { path: 'events/:id/duplicate', element: <DuplicateEventPage /> },
  ...createContentRoutes(frameDefinition),
  { path: 'closures', element: <ClosuresPage /> },
  { path: 'closures/new', element: <NewClosurePage /> },
  { path: 'staff', element: <StaffPage /> },
  { path: '*', element: <NotFoundPage /> },
];

export const router = createBrowserRouter(
  [{ element: <EditorShell />, errorElement: <RenderErrorPage />, children: pageRoutes }],
  { basename: '/editor' },
);
