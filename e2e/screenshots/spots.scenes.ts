import { POSITION_PRESETS } from '../../dev/position-presets';
import { removeSampleData } from '../support/catalog-items';
import { API_URL } from '../support/environment';
import type { LaunchOptions } from '../support/preview-app';
import { defineScene, type SceneContext } from './define-scene';

const WITH_LOCATION = { permissions: { location: 'granted' } } as const;

async function openList({ app, page }: SceneContext, sort: string, options: LaunchOptions = {}) {
  await app.launch({ path: `/search?sort=${sort}`, ...options });
  await page.getByTestId('spot-distance').first().waitFor();
}

async function openDetail({ app, page, t }: SceneContext, spotId: string) {
  await app.launch({ path: `/spots/${spotId}`, ...WITH_LOCATION });
  await page.getByRole('heading', { name: t('spot.section.sights') }).waitFor();
}

defineScene('language-picker', ({ app }) => app.launch({ language: null }));

defineScene('home', async ({ app, page, t }) => {
  await app.launch();
  await page.getByRole('heading', { name: t('spot.mostLiked') }).waitFor();
});

defineScene('home-cities', async ({ app, page, t }) => {
  await app.launch();
  await page.getByRole('heading', { name: t('spot.exploreByCity') }).evaluate((heading) => heading.scrollIntoView());
});

defineScene('home-new-guide', async ({ app, page, t }) => {
  await removeSampleData(page);
  await app.launch();
  await page.getByRole('heading', { name: t('spot.walkingCourses') }).waitFor();
});

defineScene('home-loading', async ({ app, page }) => {
  await page.route(`${API_URL}/**`, () => undefined);
  await app.launch();
});

defineScene('home-first-launch-offline', ({ app }) => app.launch({ controls: { isAirplaneMode: true } }));

defineScene('home-server-error', async ({ app, page }) => {
  await page.route(`${API_URL}/**`, (route) => route.fulfill({ status: 500, json: { code: 'internal', message: '' } }));
  await app.launch();
});

defineScene('not-found', async ({ app, page, t }) => {
  await app.launch({ path: '/spots/unknown' });
  await page.getByText(t('common.notFound.title')).waitFor();
});

defineScene('search-nearby', (context) =>
  openList(context, 'nearby', { ...WITH_LOCATION, controls: { position: POSITION_PRESETS['Matsue Castle'] } }),
);
defineScene('search-location-denied', (context) =>
  openList(context, 'nearby', { permissions: { location: 'denied' } }),
);
defineScene('search-location-off', (context) =>
  openList(context, 'nearby', { controls: { isLocationServiceEnabled: false } }),
);
defineScene('search-locating', (context) =>
  openList(context, 'nearby', { ...WITH_LOCATION, controls: { position: null } }),
);
defineScene('search-outside-region', (context) =>
  openList(context, 'nearby', { ...WITH_LOCATION, controls: { position: POSITION_PRESETS['Tokyo Station'] } }),
);
defineScene('search-genre', (context) => openList(context, 'genre&genre=onsen'));

defineScene('search-offline-without-images', async (context) => {
  await context.page.route(`${API_URL}/media/*`, (route) => route.abort());
  await openList(context, 'mostLiked');
  await context.app.setControls({ isAirplaneMode: true });
});

defineScene('search-no-results', async (context) => {
  await openList(context, 'area');
  await context.page.getByRole('searchbox').fill('Mount Fuji');
});

defineScene('spot-detail', (context) => openDetail(context, 'matsue-castle'));
defineScene('spot-detail-closure', (context) => openDetail(context, 'hinomisaki-lighthouse'));

for (const section of ['sights', 'location', 'news'] as const) {
  defineScene(`spot-detail-${section}`, async (context) => {
    await openDetail(context, 'matsue-castle');
    await context.page.getByRole('tab', { name: context.t(`spot.section.${section}`) }).click();
  });
}

defineScene('spot-photo-viewer', async (context) => {
  await openDetail(context, 'izumo-taisha');
  await context.page.mouse.click(180, 160);
});

defineScene('spot-japanese-card', async (context) => {
  await openDetail(context, 'mizuki-shigeru-road');
  await context.page.getByRole('button', { name: context.t('spot.japaneseCard.title') }).click();
});
