import { POSITION_PRESETS } from '../../dev/position-presets';
import { defineScene, type SceneContext } from './define-scene';

async function openMap({ app, page, t }: SceneContext, position = POSITION_PRESETS['Matsue Castle']) {
  await app.launch({ path: '/search?view=map', permissions: { location: 'granted' }, controls: { position } });
  await page.getByRole('button', { name: t('map.zoomOut'), exact: true }).waitFor();
}

function pressLocateButton({ page, t }: SceneContext) {
  return page.getByRole('button', { name: t('map.locate') }).click();
}

defineScene('map-region', (context) => openMap(context));

defineScene('map-neighborhood', async (context) => {
  await openMap(context, { lat: 35.4715, lng: 133.0535 });
  await pressLocateButton(context);
});

defineScene('map-selected-spot', async (context) => {
  await openMap(context);
  await context.page.getByRole('searchbox').fill('稲佐の浜');
  await context.page
    .getByTestId('map-container')
    .getByRole('button', { name: /稲佐|Inasa|稻佐|이나사/ })
    .click();
});

defineScene('map-outside-region', async (context) => {
  await openMap(context, POSITION_PRESETS['Tokyo Station']);
  await pressLocateButton(context);
});

for (const spotId of ['mizuki-shigeru-road', 'tachikue-gorge']) {
  defineScene(`map-location-${spotId}`, async ({ app, page, t }) => {
    await app.launch({ path: `/spots/${spotId}` });
    await page.getByRole('tab', { name: t('spot.section.location') }).click();
  });
}
