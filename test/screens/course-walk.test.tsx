import { act, screen } from '@testing-library/react-native';

import type { Coordinates } from '@/lib/geo';
import { setAppState } from '@test/app-state';
import { createFakeApi } from '@test/fake-api';
import { createFakeDevice, type FakeDevice } from '@test/fake-device';
import { IZUMOSHI_STATION } from '@test/fakes/location';
import { createCourse } from '@test/fixtures';
import { pressControl, renderApp, restartApp } from '@test/render-app';
import { CASTLE, MUSEUM, SHRINE, SOBA_SHOP, SPOTS } from '@test/spot-fixtures';

const course = createCourse({ stopSpotIds: [SOBA_SHOP.id, SHRINE.id, CASTLE.id] });
const otherCourse = createCourse({ id: 'other', stopSpotIds: [MUSEUM.id, CASTLE.id] });

async function startWalk(device = createFakeDevice()) {
  const api = createFakeApi({ spots: SPOTS, courses: [course, otherCourse] });
  const app = await renderApp({ device, api, initialUrl: `/courses/${course.id}` });
  await pressControl('button', 'Start');
  return app;
}

async function finishWalk() {
  const app = await startWalk();
  for (const label of ['I’m here', 'Skip', 'I’m here']) await pressControl('button', label);
  return app;
}

function moveUser(device: FakeDevice, coordinates: Coordinates, accuracyMeters?: number) {
  return act(() => device.location.setPosition(coordinates, accuracyMeters));
}

function getNextStopCard() {
  return screen.getByTestId('next-stop');
}

describe('walk guidance', () => {
  it('shows the first stop and the straight-line distance to it', async () => {
    await startWalk();

    expect(getNextStopCard()).toHaveTextContent(/stop 1 of 3.*Soba Shop.*510 m.*straight line/);
  });

  it('advances with a haptic on an accurate position at the stop', async () => {
    const { device } = await startWalk();

    await moveUser(device, SOBA_SHOP);

    expect(getNextStopCard()).toHaveTextContent(/Izumo Taisha/);
    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('does not advance on a position with 120 m accuracy', async () => {
    const { device } = await startWalk();

    await moveUser(device, SOBA_SHOP, 120);

    expect(getNextStopCard()).toHaveTextContent(/Soba Shop/);
  });

  it('stays at the previous stop after Previous while the user still stands there', async () => {
    const { device } = await startWalk();
    await moveUser(device, SOBA_SHOP);

    await pressControl('button', 'Previous');
    await moveUser(device, SOBA_SHOP);

    expect(getNextStopCard()).toHaveTextContent(/Soba Shop/);
  });

  it('advances after Previous once the user has left and returned', async () => {
    const { device } = await startWalk();
    await moveUser(device, SOBA_SHOP);
    await pressControl('button', 'Previous');

    await moveUser(device, IZUMOSHI_STATION);
    await moveUser(device, SOBA_SHOP);

    expect(getNextStopCard()).toHaveTextContent(/Izumo Taisha/);
  });

  it('advances on "I’m here" when location is denied', async () => {
    const device = createFakeDevice();
    device.location.setPromptResult('denied');
    await startWalk(device);

    await pressControl('button', 'I’m here');

    expect(getNextStopCard()).toHaveTextContent(/Izumo Taisha/);
  });

  it('exposes the progress to screen readers', async () => {
    await startWalk();

    await pressControl('button', 'I’m here');

    expect(screen.getByRole('progressbar', { name: 'Walk progress' })).toHaveAccessibilityValue({ now: 1, max: 3 });
  });

  it('opens the coordinates of the next stop in the maps app', async () => {
    const { device } = await startWalk();

    await pressControl('button', 'Open in Maps');

    expect(device.links.openUrl).toHaveBeenCalledWith(expect.stringContaining(`${SOBA_SHOP.lat},${SOBA_SHOP.lng}`));
  });

  it('has no location listener while the app is in the background', async () => {
    const { device } = await startWalk();

    await setAppState('background');

    expect(device.location.getListenerCount()).toBe(0);
  });
});

describe('walk persistence', () => {
  it.each(['/', '/courses'])('resumes from %s after an offline restart', async (initialUrl) => {
    const { device, api } = await startWalk();
    await pressControl('button', 'I’m here');
    api.setNetworkBehavior('offline');
    await restartApp({ device, api, initialUrl });

    await pressControl('button', /Resume walk/);

    expect(getNextStopCard()).toHaveTextContent(/stop 2 of 3/);
  });

  it.each([
    { change: 'retired', changedCourse: { ...course, published: false } },
    { change: 'given other stops', changedCourse: { ...course, stopSpotIds: otherCourse.stopSpotIds } },
  ])('keeps its stops when the course is $change', async ({ changedCourse }) => {
    const { api, stores } = await startWalk();
    api.saveItems('courses', [changedCourse]);

    await act(() => stores.sync.getState().syncAll());

    expect(getNextStopCard()).toHaveTextContent(/stop 1 of 3.*Soba Shop/);
  });

  it('moves to the following stop when the next spot is retired', async () => {
    const { api, stores } = await startWalk();
    api.saveItems('spots', [{ ...SOBA_SHOP, published: false }]);

    await act(() => stores.sync.getState().syncAll());

    expect(getNextStopCard()).toHaveTextContent(/stop 1 of 2.*Izumo Taisha/);
  });

  it('offers Start again after End is confirmed', async () => {
    await startWalk();

    await pressControl('button', 'End');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('offers Resume after Back', async () => {
    await startWalk();

    await pressControl('button', 'Back');

    expect(screen.getByRole('button', { name: 'Resume walk' })).toBeOnTheScreen();
  });

  it('keeps the walk when the user declines to replace it with another course', async () => {
    const { device, api } = await startWalk();
    const { stores } = await restartApp({ device, api, initialUrl: '/courses/other' });
    device.dialogs.confirmAction.mockResolvedValue(false);

    await pressControl('button', 'Start');

    expect(stores.courseProgress.getState().walk?.course.id).toBe(course.id);
  });
});

describe('walk summary', () => {
  it('does not count a skipped stop as reached', async () => {
    await finishWalk();

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  it('opens Frames from the photo button', async () => {
    const { getPathname } = await finishWalk();

    await pressControl('button', 'Take a souvenir photo');

    expect(getPathname()).toBe('/frames');
  });

  it('deletes the walk on Done', async () => {
    const { stores } = await finishWalk();

    await pressControl('button', 'Done');

    expect(stores.courseProgress.getState().walk).toBeNull();
  });
});
