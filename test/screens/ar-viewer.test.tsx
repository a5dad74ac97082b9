import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { setAppState } from '@test/app-state';
import { createSpotAt, getCoordinatesAt } from '@test/ar-fixtures';
import { advanceSamples, getLabelIds, getRowIds, renderArViewer, turnCamera } from '@test/ar-viewer';
import type { FakeDevice } from '@test/fake-device';
import { createSavedLocation } from '@test/fixtures';
import { pressControl, restartApp } from '@test/render-app';
import { createClosureNews } from '@test/spot-fixtures';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const HOTEL = createSavedLocation({ label: 'My hotel', ...getCoordinatesAt(350, 100) });

/** Moves the slider by more steps than it has. */
async function moveSliderToMaximum() {
  for (let stepIndex = 0; stepIndex < 12; stepIndex += 1) {
    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  }
}

/** Turns right from north by half a degree per sample. */
async function panRight(device: FakeDevice, totalDegrees: number) {
  for (let headingDegrees = 0.5; headingDegrees <= totalDegrees; headingDegrees += 0.5) {
    device.motion.setPose({ headingDegrees });
    await advanceSamples(1);
  }
}

// The library publishes the type of this function's native stub, which takes no argument.
const readAnimatedStyle = getAnimatedStyle as unknown as (element: object) => { transform: [Record<string, number>] };

function getTranslation(testId: string) {
  const { transform } = readAnimatedStyle(screen.getByTestId(testId));
  return Object.values(transform[0])[0] ?? NaN;
}

function getResourceCounts({ camera, keepAwake, location, motion }: FakeDevice) {
  return {
    cameras: camera.state.mountedCount,
    locationListeners: location.getListenerCount(),
    motionListeners: motion.getListenerCount(),
    wakeLocks: keepAwake.getWakeLockCount(),
  };
}

describe('range and mode', () => {
  it('stops the slider at 2 km in walking mode and labels nothing farther (acceptance 4)', async () => {
    const { stores } = await renderArViewer();
    await act(() => stores.arSettings.getState().updateSettings({ rangeKm: 0.5 }));

    await moveSliderToMaximum();

    expect(screen.getByRole('slider', { name: 'Range' })).toHaveAccessibilityValue({ text: '2 km' });
    expect(getLabelIds()).toEqual(['Shrine', 'Soba shop']);
  });

  it('reaches 20 km in driving mode (acceptance 5)', async () => {
    await renderArViewer();

    await pressControl('button', /^Walking mode/);
    await moveSliderToMaximum();

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '20 km' });
    expect(getLabelIds()).toEqual(['Shrine', 'Soba shop', 'Park', 'Lighthouse']);
  });

  it('clamps 20 km to 2 km on return to walking mode (acceptance 5)', async () => {
    await renderArViewer();
    await pressControl('button', /^Walking mode/);
    await moveSliderToMaximum();

    await pressControl('button', /^Driving mode/);

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '2 km' });
  });
});

describe('labels', () => {
  it('opens the four sections of spot detail from a label (acceptance 6)', async () => {
    await renderArViewer();

    await pressControl('button', 'Shrine 300 m');

    expect(screen.getAllByRole('heading').flatMap((heading) => heading.children)).toEqual([
      'Shrine',
      'Sights',
      'Location',
      'Access',
      'Newest info',
    ]);
  });

  it('shows the spots to the east after a turn to the east', async () => {
    const { device } = await renderArViewer();

    await turnCamera(device, { headingDegrees: 90 });

    expect(getLabelIds()).toEqual(['Museum']);
  });

  it('moves down when the camera tilts up', async () => {
    const { device } = await renderArViewer();
    const levelY = getTranslation('ar-stack');

    await turnCamera(device, { pitchDegrees: 15 });

    expect(getTranslation('ar-stack')).toBeGreaterThan(levelY);
  });

  it.each([
    { movedMeters: 4, expectedName: 'Shrine 300 m' },
    { movedMeters: 100, expectedName: 'Shrine 200 m' },
  ])('reads "$expectedName" after a move of $movedMeters m', async ({ movedMeters, expectedName }) => {
    const { device } = await renderArViewer({ spots: [createSpotAt('Shrine', 0, 297)] });

    await act(() => device.location.setPosition(getCoordinatesAt(0, movedMeters)));

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it.each([
    { endDate: null, expectedName: 'Castle 300 m Closed for bad weather' },
    { endDate: '2020-01-02', expectedName: 'Castle 300 m' },
  ])('reads "$expectedName" for a closure with the end date $endDate', async ({ endDate, expectedName }) => {
    await renderArViewer({ spots: [createSpotAt('Castle', 0, 300, { news: [createClosureNews({ endDate })] })] });

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('opens a saved location from its label', async () => {
    const { stores, getPathname } = await renderArViewer();
    await act(() => stores.userRecords.getState().putSavedLocation(HOTEL));

    await pressControl('button', 'My hotel 100 m');

    expect(getPathname()).toBe(`/saved-locations/${HOTEL.id}`);
  });

  it('keeps food and saved locations under the Food filter', async () => {
    const { stores } = await renderArViewer();
    await act(() => stores.userRecords.getState().putSavedLocation(HOTEL));

    await pressControl('button', /^Filter by genre/);
    await pressControl('radio', 'Food');

    expect(getLabelIds()).toEqual([HOTEL.id, 'Soba shop']);
  });

  it('names the next spot beyond each edge', async () => {
    await renderArViewer();

    expect(screen.getByTestId('ar-hint-left', INCLUDE_HIDDEN)).toHaveTextContent('Onsen');
    expect(screen.getByTestId('ar-hint-right', INCLUDE_HIDDEN)).toHaveTextContent('Museum');
  });

  it('labels cached spots after a restart without a connection', async () => {
    const { device, api } = await renderArViewer();
    api.setNetworkBehavior('offline');

    await restartApp({ device, api, initialUrl: '/ar' });
    await advanceSamples(2);

    expect(getLabelIds()).toEqual(['Shrine', 'Soba shop']);
  });
});

describe('with room for one row', () => {
  async function openGroup() {
    const app = await renderArViewer();
    await fireEvent(screen.getByTestId('ar-area'), 'layout', { nativeEvent: { layout: { y: 150, height: 100 } } });
    await pressControl('button', '1 more in this direction');
    return app;
  }

  it('lists the farther spot behind "+1"', async () => {
    await openGroup();

    expect(getRowIds()).toEqual(['Soba shop']);
  });

  it('opens spot detail from the list', async () => {
    await openGroup();

    await pressControl('button', /^Soba shop, Food/);

    expect(screen.getByRole('heading', { name: 'Soba shop' })).toBeOnTheScreen();
  });
});

describe('renders during a pan', () => {
  const spots = [createSpotAt('Shrine', 5, 300), createSpotAt('Museum', 90, 500)];

  it('moves a label without rendering while the same spots stay in view', async () => {
    const { device, onRender } = await renderArViewer({ spots });
    const initialX = getTranslation('ar-label-Shrine');
    onRender.mockClear();

    await panRight(device, 15);

    expect(getTranslation('ar-label-Shrine')).toBeLessThan(initialX);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('renders twice in 180 samples in which one spot leaves and one enters', async () => {
    const { device, onRender } = await renderArViewer({ spots });
    onRender.mockClear();

    await panRight(device, 90);

    expect(onRender).toHaveBeenCalledTimes(2);
  });
});

describe('lifecycle', () => {
  const ALL_STOPPED = { cameras: 0, locationListeners: 0, motionListeners: 0, wakeLocks: 0 };
  const ALL_RUNNING = { cameras: 1, locationListeners: 2, motionListeners: 1, wakeLocks: 1 };

  it('stops the camera, GPS, sensors and wake lock on another tab', async () => {
    const { device } = await renderArViewer();

    await pressControl('tab', 'Frames');

    expect(getResourceCounts(device)).toEqual(ALL_STOPPED);
  });

  it('stops the camera, GPS, sensors and wake lock in the background', async () => {
    const { device } = await renderArViewer();

    await setAppState('background');

    expect(getResourceCounts(device)).toEqual(ALL_STOPPED);
  });

  it('restarts the camera, GPS, sensors and wake lock in the foreground', async () => {
    const { device } = await renderArViewer();
    await setAppState('background');

    await setAppState('active');
    await advanceSamples(1);

    expect(getResourceCounts(device)).toEqual(ALL_RUNNING);
  });

  it('mounts one camera at a time across AR, spot detail, AR, the frame camera and AR', async () => {
    const { device } = await renderArViewer();
    const mountedCounts = [];
    const presses = [
      ['button', 'Shrine 300 m'],
      ['button', 'Back'],
      ['tab', 'Frames'],
      ['button', 'Torii'],
      ['button', 'Close'],
      ['tab', 'AR'],
    ] as const;

    for (const [role, name] of presses) {
      await pressControl(role, name);
      mountedCounts.push(device.camera.state.mountedCount);
    }

    expect(mountedCounts).toEqual([0, 1, 0, 1, 0, 1]);
    expect(device.camera.state.maxMountedCount).toBe(1);
  });
});
