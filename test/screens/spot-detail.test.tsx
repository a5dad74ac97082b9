import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getMapsUrl } from '@/lib/maps-url';
import type { Spot } from '@/services/api-types';
import { createFakeApi } from '@test/fake-api';
import { createText } from '@test/fixtures';
import { advanceTime, API_BASE_URL, pressControl, renderApp } from '@test/render-app';
import { CASTLE, createClosureNews, createOpeningRule } from '@test/spot-fixtures';

function renderDetail(overrides: Partial<Spot> = {}) {
  return renderApp({
    api: createFakeApi({ spots: [{ ...CASTLE, ...overrides }] }),
    initialUrl: '/spots/matsue-castle',
  });
}

describe('content', () => {
  it('has the four sections after the name', async () => {
    await renderDetail();

    expect(screen.getAllByRole('heading').flatMap((heading) => heading.children)).toEqual([
      'Matsue Castle',
      'Sights',
      'Location',
      'Access',
      'Newest info',
    ]);
  });

  it('makes the address selectable', async () => {
    await renderDetail();

    expect(screen.getByText('Tonomachi, Matsue')).toHaveStyle({ userSelect: 'text' });
  });

  it('shows the genre placeholder for a spot without images', async () => {
    await renderDetail();

    expect(screen.getByTestId('genre-placeholder')).toBeOnTheScreen();
  });

  it('shows the genre placeholder when an image has not loaded after 2 seconds', async () => {
    await renderDetail({ photos: ['/media/keep'] });

    // The detail size falls back to the list size, and that to the placeholder.
    await advanceTime(1000);
    await advanceTime(1000);

    expect(screen.getByTestId('genre-placeholder')).toBeOnTheScreen();
  });

  it('shows the credit of the image that was enlarged', async () => {
    await renderDetail({ photos: ['/media/keep', '/media/moat'], photoCredits: ['', 'City of Matsue'] });

    await pressControl('button', 'Enlarge image 2 of 2');

    expect(screen.getByText('City of Matsue')).toBeOnTheScreen();
  });

  it('shows a news item with its date', async () => {
    const body = createText({ en: 'The moat is lit this week.' });

    await renderDetail({ news: [{ id: 'news', spotId: CASTLE.id, body, postedAt: '2027-04-01', closure: null }] });

    expect(screen.getByText('Apr 1, 2027')).toBeOnTheScreen();
    expect(screen.getByText('The moat is lit this week.')).toBeOnTheScreen();
  });

  it('omits a closure that has ended from the news', async () => {
    await renderDetail({ news: [createClosureNews({ endDate: '2020-01-02' })] });

    expect(screen.getByText('No announcements right now.')).toBeOnTheScreen();
  });
});

describe('opening status', () => {
  const openingHours = [createOpeningRule('09:00', '17:00', { weekdays: [0, 1, 3, 4, 5, 6] })];

  it('changes from open to closed at 17:00 in Japan', async () => {
    jest.useFakeTimers({ now: new Date('2027-06-07T16:59:00+09:00') });
    await renderDetail({ openingHours });
    const status = screen.getByText('Open until 17:00');

    await advanceTime(60_000);

    expect(status).toHaveTextContent('Closed now');
  });

  it('warns that hours may differ on a national holiday', async () => {
    jest.useFakeTimers({ now: new Date('2027-07-19T12:00:00+09:00') });

    await renderDetail({ openingHours });

    expect(screen.getByText(/Hours may differ on a national holiday/)).toBeOnTheScreen();
  });

  it('does not say Open during a closure', async () => {
    jest.useFakeTimers({ now: new Date('2027-06-07T12:00:00+09:00') });

    await renderDetail({ openingHours, news: [createClosureNews()] });

    expect(screen.queryByText(/Open until/)).toBeNull();
  });
});

describe('actions', () => {
  it("opens the platform's maps app at the spot", async () => {
    const { device } = await renderDetail();

    await pressControl('button', 'Open in Maps');

    expect(device.links.openUrl).toHaveBeenCalledWith(getMapsUrl(CASTLE, '松江城', Platform.OS));
  });

  it('shows a toast when the phone has no maps app', async () => {
    const { device } = await renderDetail();
    device.links.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressControl('button', 'Open in Maps');

    expect(screen.getByText('No app on this phone can open that.')).toBeOnTheScreen();
  });

  it('dials the phone number', async () => {
    const { device } = await renderDetail({ phone: '0852-00-0000' });

    await pressControl('link', /0852-00-0000/);

    expect(device.links.openUrl).toHaveBeenCalledWith('tel:0852000000');
  });

  it("shares the public page in the user's language", async () => {
    const { device } = await renderDetail();

    await pressControl('button', 'Share');

    expect(device.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Matsue Castle',
      url: `${API_BASE_URL}/share/spots/matsue-castle?lang=en`,
    });
  });

  it.each([/^松江城$/, /^島根県松江市殿町$/, /ここへ行きたいです/])(
    'shows %s on the Japanese card',
    async (expectedText) => {
      await renderDetail();

      await pressControl('button', 'Show in Japanese');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('goes back to Home from a spot that a link opened', async () => {
    const { getPathname } = await renderDetail();

    await pressControl('button', 'Back');

    expect(getPathname()).toBe('/');
  });
});
