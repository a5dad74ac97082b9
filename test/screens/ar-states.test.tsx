import { act, screen } from '@testing-library/react-native';

import { FIRST_SAMPLE_TIMEOUT_MS } from '@/hooks/use-camera-pose';
import { DECLINATION_DEGREES } from '@/lib/geo';
import { POSITION_TIMEOUT_MS } from '@/store/position-store';
import { setAppState } from '@test/app-state';
import { createSpotAt } from '@test/ar-fixtures';
import { advanceSamples, createArDevice, getLabelIds, getRowIds, renderArViewer, turnCamera } from '@test/ar-viewer';
import { createFakeDevice } from '@test/fake-device';
import { IZUMOSHI_STATION } from '@test/fakes/location';
import { advanceTime, pressControl } from '@test/render-app';

const IDS_TO_THE_NORTH = ['Shrine', 'Soba shop'];
const IDS_IN_RANGE = ['Shrine', 'Museum', 'Onsen', 'Soba shop'];

async function returnFromSettings() {
  await setAppState('background');
  await setAppState('active');
  await advanceSamples(3);
}

describe('on first use', () => {
  async function renderFirstUse(device = createFakeDevice()) {
    await renderArViewer({ device });
    const capabilities = [device.camera, device.location, device.motion];
    return { getPromptCounts: () => capabilities.map(({ requestPermission }) => requestPermission.mock.calls.length) };
  }

  it('explains the permissions before any prompt', async () => {
    const { getPromptCounts } = await renderFirstUse();

    expect(screen.getByText(/uses your camera, location and motion sensors/)).toBeOnTheScreen();
    expect(getPromptCounts()).toEqual([0, 0, 0]);
  });

  it('prompts for camera, location and motion on Continue', async () => {
    const { getPromptCounts } = await renderFirstUse();

    await pressControl('button', 'Continue');

    expect(getPromptCounts()).toEqual([1, 1, 1]);
  });

  it.each(['granted', 'denied', 'undetermined'] as const)(
    'shows labels after the motion prompt ends as %s',
    async (result) => {
      const device = createFakeDevice();
      device.motion.setPromptResult(result);
      await renderFirstUse(device);

      await pressControl('button', 'Continue');
      await advanceSamples(2);

      expect(getLabelIds()).toEqual(IDS_TO_THE_NORTH);
    },
  );
});

describe.each([
  { capability: 'camera', expectedTitle: 'Camera access is off' },
  { capability: 'location', expectedTitle: 'Location access is off' },
] as const)('with $capability denied', ({ capability, expectedTitle }) => {
  function renderDenied() {
    const device = createArDevice();
    device[capability].setPermission('denied');
    return renderArViewer({ device });
  }

  it(`says "${expectedTitle}"`, async () => {
    await renderDenied();

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const { device } = await renderDenied();

    await pressControl('button', 'Open Settings');

    expect(device.links.openSettings).toHaveBeenCalled();
  });

  it('shows labels on return with the permission granted', async () => {
    const { device } = await renderDenied();

    device[capability].setPermission('granted');
    await returnFromSettings();

    expect(getLabelIds()).toEqual(IDS_TO_THE_NORTH);
  });
});

describe('position', () => {
  it('says that location services are off', async () => {
    const device = createArDevice();
    device.location.hasServicesEnabled.mockResolvedValue(false);

    await renderArViewer({ device });

    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
  });

  it('asks for precise location when it is approximate', async () => {
    const device = createArDevice();
    device.location.isApproximate.mockResolvedValue(true);

    await renderArViewer({ device });

    expect(screen.getByText(/Turn on precise location/)).toBeOnTheScreen();
  });

  it.each([
    { elapsedMs: 0, expectedTitle: 'Finding your location…' },
    { elapsedMs: POSITION_TIMEOUT_MS, expectedTitle: 'Can’t find your location yet' },
  ])('says "$expectedTitle" after $elapsedMs ms without a position', async ({ elapsedMs, expectedTitle }) => {
    const device = createArDevice();
    device.location.clearPosition();
    await renderArViewer({ device });

    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    { accuracyMeters: 100, expectedCount: 0 },
    { accuracyMeters: 101, expectedCount: 1 },
  ])(
    'shows $expectedCount weak signal notices at an accuracy of $accuracyMeters m',
    async ({ accuracyMeters, expectedCount }) => {
      const { device } = await renderArViewer();

      await act(() => device.location.setPosition(IZUMOSHI_STATION, accuracyMeters));

      expect(screen.queryAllByText(/^Weak signal/)).toHaveLength(expectedCount);
    },
  );
});

describe('sensors and camera', () => {
  async function renderWithoutMotionAccess() {
    const device = createArDevice();
    device.motion.setPermission('denied');
    device.motion.watchCameraPose.mockResolvedValueOnce(jest.fn());
    await renderArViewer({ device });
    await advanceTime(FIRST_SAMPLE_TIMEOUT_MS);
  }

  it.each([
    { accuracy: 1, expectedCount: 1 },
    { accuracy: 2, expectedCount: 0 },
  ])('shows $expectedCount calibration hints at compass accuracy $accuracy', async ({ accuracy, expectedCount }) => {
    const { device } = await renderArViewer();

    await act(() => device.location.emitCompassReading({ magneticHeadingDegrees: 0, accuracy }));

    expect(screen.queryAllByText(/figure 8/)).toHaveLength(expectedCount);
  });

  it('replaces the labels with a hint while the camera points at the ground', async () => {
    const { device } = await renderArViewer();

    await turnCamera(device, { pitchDegrees: -75 });

    expect(screen.getByText('Hold your phone up')).toBeOnTheScreen();
    expect(getLabelIds()).toEqual([]);
  });

  it('lists the spots on a phone without a compass', async () => {
    const device = createArDevice();
    device.motion.watchCameraPose.mockRejectedValue(new Error('No magnetometer'));

    await renderArViewer({ device });

    expect(screen.getByText(/has no compass/)).toBeOnTheScreen();
    expect(getRowIds()).toEqual(IDS_IN_RANGE);
  });

  it('says that motion access is off when a denial stops the samples', async () => {
    await renderWithoutMotionAccess();

    expect(screen.getByText(/^Motion access is off/)).toBeOnTheScreen();
  });

  it('tries the sensors again on return from the system settings', async () => {
    await renderWithoutMotionAccess();

    await returnFromSettings();

    expect(getLabelIds()).toEqual(IDS_TO_THE_NORTH);
  });

  it('mounts a camera that failed to start again on Try again', async () => {
    const device = createArDevice();
    device.camera.state.isAvailable = false;
    await renderArViewer({ device });
    device.camera.state.isAvailable = true;

    await pressControl('button', 'Try again');

    expect(device.camera.state.mountedCount).toBe(1);
  });
});

describe('driving mode', () => {
  it('says that it is for passengers', async () => {
    await renderArViewer();

    await pressControl('button', /^Walking mode/);

    expect(screen.getByText(/is for passengers/)).toBeOnTheScreen();
  });

  it('hides the passenger notice on OK', async () => {
    await renderArViewer();
    await pressControl('button', /^Walking mode/);

    await pressControl('button', 'OK');

    expect(screen.queryByText(/is for passengers/)).not.toBeOnTheScreen();
  });
});

describe('with nothing in range', () => {
  const spots = [createSpotAt('Lighthouse', 0, 9000)];

  it('names the range', async () => {
    await renderArViewer({ spots });

    expect(screen.getByText('Nothing within 2 km — widen range')).toBeOnTheScreen();
  });

  it('labels a farther spot after Widen', async () => {
    await renderArViewer({ spots });

    await pressControl('button', 'Widen to 20 km');

    expect(getLabelIds()).toEqual(['Lighthouse']);
  });

  it('offers all genres when the filter matches nothing within 20 km', async () => {
    const { stores } = await renderArViewer({ spots });
    await act(() => stores.arSettings.getState().setGenre('onsen'));
    await pressControl('button', 'Widen to 20 km');

    await pressControl('button', 'Show all genres');

    expect(getLabelIds()).toEqual(['Lighthouse']);
  });

  it('offers the spot list when nothing is within 20 km', async () => {
    const { getPathname } = await renderArViewer({ spots: [createSpotAt('Island', 0, 50_000)] });
    await pressControl('button', 'Widen to 20 km');

    await pressControl('button', 'Browse all spots');

    expect(getPathname()).toBe('/search');
  });
});

describe('with a screen reader', () => {
  function renderWithScreenReader(device = createArDevice()) {
    device.screenReader.setIsEnabled(true);
    return renderArViewer({ device });
  }

  it('lists every spot in range, nearest first', async () => {
    await renderWithScreenReader();

    expect(getRowIds()).toEqual(IDS_IN_RANGE);
  });

  it('needs no camera permission', async () => {
    const device = createArDevice();
    device.camera.setPermission('denied');

    await renderWithScreenReader(device);

    expect(getRowIds()).toEqual(IDS_IN_RANGE);
  });

  it('reads a spot to the east as 9 o’clock for a user facing south', async () => {
    const { device } = await renderWithScreenReader();

    await act(() =>
      device.location.emitCompassReading({ magneticHeadingDegrees: 180 - DECLINATION_DEGREES, accuracy: 3 }),
    );

    expect(screen.getByTestId('ar-row-Museum')).toHaveAccessibleName(
      'Museum, Shrine / temple, 500 m, east, at 9 o’clock',
    );
  });
});
