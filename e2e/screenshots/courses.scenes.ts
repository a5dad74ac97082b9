import type { Spot } from '@/services/api-types';

import { fetchCatalogItem, removeSampleData, rewriteCatalogItems } from '../support/catalog-items';
import { pressButton } from '../support/gestures';
import type { LaunchOptions } from '../support/preview-app';
import { defineScene, type SceneContext } from './define-scene';

const AT_CASTLE_GATE = {
  permissions: { location: 'granted' },
  controls: { position: { lat: 35.4742, lng: 133.0515 } },
} as const;

async function openList({ app, page }: SceneContext, options: LaunchOptions = {}) {
  await app.launch({ path: '/courses', ...options });
  await page
    .getByTestId(/^course-row/)
    .first()
    .waitFor();
}

async function openDetail({ app, page }: SceneContext, courseId: string, options: LaunchOptions = {}) {
  await app.launch({ path: `/courses/${courseId}`, ...options });
  await page
    .getByTestId(/^stop-row/)
    .first()
    .waitFor();
}

async function walkCourse(context: SceneContext, courseId: string, reachedCount: number, options: LaunchOptions) {
  await openDetail(context, courseId, options);
  await pressButton(context.page, context.t('course.start'));
  await context.page.getByTestId('next-stop').waitFor();
  for (let index = 0; index < reachedCount; index += 1)
    await pressButton(context.page, context.t('course.walk.markReached'));
}

defineScene('course-list', (context) => openList(context));

defineScene('course-list-new-guide', async (context) => {
  await removeSampleData(context.page);
  await openList(context);
});

defineScene('course-list-nearest', async (context) => {
  await openList(context, AT_CASTLE_GATE);
  await context.page.getByRole('tab', { name: context.t('course.sort.nearest') }).click();
});

defineScene('course-list-empty', async ({ app, page, t }) => {
  await rewriteCatalogItems(page, 'courses', () => []);
  await app.launch({ path: '/courses' });
  await page.getByText(t('course.empty.title')).waitFor();
});

defineScene('course-list-resume', async (context) => {
  await walkCourse(context, 'matsue-castle-town', 3, AT_CASTLE_GATE);
  await context.app.restart('/courses');
});

defineScene('course-detail', (context) => openDetail(context, 'matsue-castle-town'));

defineScene('course-detail-route', async (context) => {
  await openDetail(context, 'izumo-taisha-pilgrimage');
  await context.page.getByTestId('stop-row-former-taisha-station').evaluate((row) => row.scrollIntoView(false));
});

defineScene('course-detail-retired-stop', async (context) => {
  await rewriteCatalogItems<Spot>(context.page, 'spots', (spots) => spots.filter(({ id }) => id !== 'mefu-jinja'));
  await openDetail(context, 'lake-shinji-sunset');
  await context.page
    .getByText(context.t('course.retiredStops', { count: 1 }))
    .evaluate((notice) => notice.scrollIntoView({ block: 'center' }));
});

defineScene('course-walk-start', (context) => walkCourse(context, 'matsue-castle-town', 0, AT_CASTLE_GATE));

defineScene('course-walk-arrived', async (context) => {
  await walkCourse(context, 'matsue-castle-town', 3, AT_CASTLE_GATE);
  const { lat, lng } = await fetchCatalogItem<Spot>('spots', 'matsue-castle');
  await context.app.setControls({ position: { lat: lat - 0.0002, lng } });
});

defineScene('course-walk-weak-signal', async (context) => {
  await walkCourse(context, 'sakaiminato-yokai-and-harbor', 0, AT_CASTLE_GATE);
  await context.app.setControls({ accuracyMeters: 150 });
});

defineScene('course-walk-location-denied', (context) =>
  walkCourse(context, 'izumo-taisha-pilgrimage', 0, { permissions: { location: 'denied' } }),
);

defineScene('course-walk-stops', async (context) => {
  await walkCourse(context, 'matsue-castle-town', 1, AT_CASTLE_GATE);
  await pressButton(context.page, context.t('course.walk.skip'));
  await pressButton(context.page, context.t('course.walk.showStops'));
});

defineScene('course-walk-summary', (context) => walkCourse(context, 'kaike-seaside', 4, AT_CASTLE_GATE));
