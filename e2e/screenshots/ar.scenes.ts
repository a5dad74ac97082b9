import { POSITION_PRESETS } from '../../dev/position-presets';
import { dragSliderToEdge, launchArViewer } from '../support/ar-viewer';
import { API_URL } from '../support/environment';
import { pressButton } from '../support/gestures';
import type { LaunchOptions } from '../support/preview-app';
import { defineScene, type SceneContext } from './define-scene';

const IZUMOSHI_STATION = POSITION_PRESETS['Izumoshi Station'];
const SOUTH_OF_FORMER_TAISHA_STATION = { lat: 35.384, lng: 132.6905 };
const WESTERN_LAKE_SHINJI = { lat: 35.44, lng: 132.91 };

async function showLabels({ app, page }: SceneContext, controls: LaunchOptions['controls'] = {}) {
  await launchArViewer(app, controls);
  await page
    .getByTestId(/^ar-label-/)
    .first()
    .waitFor();
}

async function openGenreFilter(context: SceneContext) {
  await showLabels(context, { headingDegrees: 350 });
  await pressButton(context.page, context.t('ar.genreFilter', { genre: context.t('ar.allGenres') }));
}

/** Defines a scene that is ready when it displays a message. */
function defineMessageScene(name: string, options: LaunchOptions, getMessage: (t: SceneContext['t']) => string) {
  defineScene(name, async ({ app, page, t }) => {
    await launchArViewer(app, options.controls, options.permissions);
    await page.getByText(getMessage(t)).waitFor();
  });
}

defineScene('ar-castle-2km', (context) => showLabels(context));

defineScene('ar-castle-20km', async (context) => {
  await showLabels(context, { headingDegrees: 160 });
  await pressButton(context.page, context.t('ar.switchMode.walking'));
  await pressButton(context.page, context.t('ar.notice.dismiss'));
  await dragSliderToEdge(context.page, 'right');
});

defineScene('ar-station', (context) => showLabels(context, { position: IZUMOSHI_STATION, headingDegrees: 67 }));

defineScene('ar-station-facing-away', async ({ app, page }) => {
  await launchArViewer(app, { position: IZUMOSHI_STATION });
  await page.getByTestId('ar-hint-right').waitFor();
});

defineScene('ar-tilted-up', (context) => showLabels(context, { pitchDegrees: 30 }));

defineScene('ar-closure', (context) =>
  showLabels(context, { position: SOUTH_OF_FORMER_TAISHA_STATION, headingDegrees: 352 }),
);

defineScene('ar-group', async (context) => {
  await showLabels(context);
  await context.page
    .getByText(/^\+\d+$/)
    .first()
    .click();
});

defineScene('ar-genre-filter', openGenreFilter);

defineScene('ar-genre-selected', async (context) => {
  await openGenreFilter(context);
  await context.page.getByRole('radio', { name: context.t('common.genreShort.food') }).click();
});

defineScene('ar-passenger-notice', async (context) => {
  await showLabels(context);
  await pressButton(context.page, context.t('ar.switchMode.walking'));
});

defineScene('ar-weak-signal', (context) => showLabels(context, { accuracyMeters: 150 }));
defineScene('ar-approximate', (context) => showLabels(context, { isLocationApproximate: true }));
defineScene('ar-calibration', (context) => showLabels(context, { compassAccuracy: 1 }));
defineScene('ar-camera-failed', (context) => showLabels(context, { hasCamera: false }));

defineScene('ar-offline', async (context) => {
  await showLabels(context);
  await context.app.setControls({ isAirplaneMode: true });
});

defineScene('ar-loading', async ({ app, page }) => {
  await page.route(`${API_URL}/**`, () => undefined);
  await launchArViewer(app);
});

defineScene('ar-permissions', async ({ app, page, t }) => {
  await app.launch({ path: '/ar' });
  await page.getByText(t('ar.access.undetermined.title')).waitFor();
});

defineMessageScene('ar-camera-denied', { permissions: { camera: 'denied' } }, (t) => t('ar.access.cameraDenied.title'));
defineMessageScene('ar-location-denied', { permissions: { location: 'denied' } }, (t) =>
  t('ar.access.locationDenied.title'),
);
defineMessageScene('ar-services-off', { controls: { isLocationServiceEnabled: false } }, (t) =>
  t('ar.access.servicesOff.title'),
);
defineMessageScene('ar-locating', { controls: { position: null } }, (t) => t('ar.status.locating.title'));
defineMessageScene('ar-location-timeout', { controls: { position: null } }, (t) => t('ar.status.timeout.title'));
defineMessageScene('ar-ground', { controls: { pitchDegrees: -70 } }, (t) => t('ar.status.ground.title'));
defineMessageScene('ar-sky', { controls: { pitchDegrees: 70 } }, (t) => t('ar.status.sky.title'));
defineMessageScene('ar-empty', { controls: { position: WESTERN_LAKE_SHINJI } }, (t) =>
  t('ar.empty.title', { rangeKm: 2 }),
);
defineMessageScene('ar-outside-region', { controls: { position: POSITION_PRESETS['Tokyo Station'] } }, (t) =>
  t('common.location.outsideRegion'),
);
defineMessageScene('ar-no-compass', { controls: { hasCompass: false } }, (t) => t('ar.notice.noCompass'));
defineMessageScene('ar-motion-denied', { controls: { hasCompass: false }, permissions: { motion: 'denied' } }, (t) =>
  t('ar.notice.motionDenied'),
);
defineMessageScene('ar-screen-reader', { controls: { isScreenReaderEnabled: true } }, (t) => t('ar.list.title'));
