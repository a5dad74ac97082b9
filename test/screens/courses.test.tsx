import { screen, within } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { createFakeDevice } from '@test/fake-device';
import { createCourse, createText } from '@test/fixtures';
import { launchStores, signIn } from '@test/launch-stores';
import { getAllInListOrder } from '@test/list-order';
import { layOutMap } from '@test/map-layout';
import { API_BASE_URL, pressControl, renderApp } from '@test/render-app';
import { CASTLE, createClosureNews, MUSEUM, SHRINE, SOBA_SHOP, SPOTS } from '@test/spot-fixtures';

const izumoCourse = createCourse({ id: 'izumo', stopSpotIds: [SOBA_SHOP.id, SHRINE.id], likeCount: 12 });
const castleCourse = createCourse({
  id: 'castle',
  title: createText({ en: 'Castle and garden' }),
  stopSpotIds: [CASTLE.id, MUSEUM.id],
  distanceKm: 3.4,
  durationMin: 150,
  localPick: true,
  likeCount: 7,
});

function renderCourses(initialUrl: string, { spots = SPOTS, courses = [izumoCourse, castleCourse] } = {}) {
  return renderApp({ api: createFakeApi({ spots, courses }), initialUrl });
}

function getListedCourseIds() {
  return screen.queryAllByTestId(/^course-row-/).map(({ props }) => String(props.testID).replace('course-row-', ''));
}

describe('course list', () => {
  it.each(['3.4 km', '2 h 30 min', 'Local pick', '7', 'Matsue · Yasugi'])('shows "%s" in the row', async (text) => {
    await renderCourses('/courses');

    expect(within(screen.getByTestId('course-row-castle')).getByText(text)).toBeOnTheScreen();
  });

  it('lists the course that starts nearest first after Nearest is chosen', async () => {
    await renderCourses('/courses');

    await pressControl('tab', 'Nearest');

    expect(getAllInListOrder(/^course-row-/)[0]).toHaveTextContent(/Taisha walk.*Starts 510 m away/);
  });

  it('explains the fallback order when Nearest is chosen and location is denied', async () => {
    const { device } = await renderCourses('/courses');
    device.location.setPromptResult('denied');

    await pressControl('tab', 'Nearest');

    expect(screen.getByText(/Showing recommended courses first/)).toBeOnTheScreen();
  });

  it('lists only the selected city', async () => {
    await renderCourses('/courses');

    await pressControl('radio', 'Izumo');

    expect(getListedCourseIds()).toEqual(['izumo']);
  });

  it('names the selected city when it has no course', async () => {
    await renderCourses('/courses');

    await pressControl('radio', 'Yonago');

    expect(screen.getByText('No courses in Yonago yet')).toBeOnTheScreen();
  });

  it('shows the empty state when no course is published', async () => {
    await renderCourses('/courses', { courses: [] });

    expect(screen.getByText('No courses yet')).toBeOnTheScreen();
  });
});

describe('course detail', () => {
  it('passes the polyline and the numbered stops to the map', async () => {
    const { device } = await renderCourses('/courses/castle');

    await layOutMap();

    expect(device.maps.getLatestProps()).toMatchObject({
      route: { remaining: castleCourse.polyline },
      stops: [
        { spotId: CASTLE.id, number: 1 },
        { spotId: MUSEUM.id, number: 2 },
      ],
    });
  });

  it('shows an active closure on its stop', async () => {
    await renderCourses('/courses/castle', { spots: [{ ...CASTLE, news: [createClosureNews()] }, MUSEUM] });

    expect(screen.getByTestId('stop-row-matsue-castle')).toHaveTextContent(/Closed for bad weather/);
  });

  it('says that a retired stop is skipped', async () => {
    await renderCourses('/courses/castle', { spots: [MUSEUM] });

    expect(screen.getByText('1 stop is no longer in the guide, so this course skips it.')).toBeOnTheScreen();
  });

  it('has no Start button when every stop is retired', async () => {
    await renderCourses('/courses/castle', { spots: [SHRINE] });

    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it('shares the URL of the public page', async () => {
    const { device } = await renderCourses('/courses/castle');

    await pressControl('button', 'Share');

    expect(device.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Castle and garden',
      url: `${API_BASE_URL}/share/courses/castle?lang=en`,
    });
  });

  it.each(['/courses/unknown', '/courses/unknown/walk'])('shows the not-found screen for %s', async (url) => {
    await renderCourses(url);

    expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
  });
});

describe('liking a course with 7 likes', () => {
  async function likeCourse() {
    const api = createFakeApi({ spots: SPOTS, courses: [castleCourse] });
    const device = createFakeDevice();
    await signIn(launchStores(api, device), api);
    await renderApp({ api, device, initialUrl: '/courses' });
    await pressControl('button', /^Castle and garden/);
    await pressControl('button', 'Like (7)');
  }

  it('shows 8 likes in the list', async () => {
    await likeCourse();

    await pressControl('button', 'Back');

    expect(screen.getByLabelText('8 likes')).toBeOnTheScreen();
  });

  it('returns to 7 likes on a second tap', async () => {
    await likeCourse();

    await pressControl('button', 'Remove like (8)');

    expect(screen.getByRole('button', { name: 'Like (7)' })).toBeOnTheScreen();
  });
});

describe('spot detail', () => {
  it('lists only the courses that include the spot', async () => {
    await renderCourses('/spots/adachi-museum');

    expect(getListedCourseIds()).toEqual(['castle']);
  });
});
