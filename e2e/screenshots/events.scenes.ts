import type { GuideEvent } from '@/services/api-types';

import { rewriteCatalogItems } from '../support/catalog-items';
import { defineScene, type SceneContext } from './define-scene';

async function openDetail({ app, page, t }: SceneContext, eventId: string) {
  await app.launch({ path: `/events/${eventId}` });
  await page.getByRole('button', { name: t('common.share') }).waitFor();
}

defineScene('event-list', async ({ app, page }) => {
  await app.launch({ path: '/events' });
  await page
    .getByTestId(/^event-row/)
    .first()
    .waitFor();
});

defineScene('event-list-empty', async ({ app, page, t }) => {
  await rewriteCatalogItems(page, 'events', () => []);
  await app.launch({ path: '/events' });
  await page.getByText(t('event.empty.title')).waitFor();
});

defineScene('event-list-no-matches', async ({ app, page, t }) => {
  await rewriteCatalogItems<GuideEvent>(page, 'events', (events) => events.filter(({ city }) => city !== 'izumo'));
  await app.launch({ path: '/events' });
  await page.getByRole('radio', { name: t('common.city.izumo') }).click();
});

defineScene('event-detail', (context) => openDetail(context, 'sample-castle-lanterns'));

defineScene('event-detail-venue', async (context) => {
  await openDetail(context, 'sample-beach-fireworks');
  await context.page.getByTestId('map-container').evaluate((map) => map.scrollIntoView());
});

defineScene('event-detail-ended', (context) => openDetail(context, 'sample-ended-market'));
