import Constants from 'expo-constants';

import { getApiBaseUrl } from '@/device/api-base-url';

jest.mock('expo-constants', () => ({}));

describe('getApiBaseUrl', () => {
  it('prefers the configured URL', () => {
    Object.assign(Constants, {
      expoConfig: { extra: { apiBaseUrl: 'https://kumoji.test' }, hostUri: 'laptop.test:8081' },
    });

    expect(getApiBaseUrl()).toBe('https://kumoji.test');
  });

  it("returns port 3000 of Metro's host when no URL is configured", () => {
    Object.assign(Constants, { expoConfig: { hostUri: 'laptop.test:8081' } });

    expect(getApiBaseUrl()).toBe('http://laptop.test:3000');
  });

  it('throws when there is neither a URL nor Metro', () => {
    Object.assign(Constants, { expoConfig: {} });

    expect(getApiBaseUrl).toThrow('API_BASE_URL was not set');
  });
});
