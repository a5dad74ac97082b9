import { nativeStorage } from '@/device/storage';

describe('nativeStorage', () => {
  it('returns a stored string', () => {
    nativeStorage.set('name', 'くもじ');

    expect(nativeStorage.getString('name')).toBe('くもじ');
  });

  it('returns undefined for a removed key', () => {
    nativeStorage.set('name', 'くもじ');

    nativeStorage.remove('name');

    expect(nativeStorage.getString('name')).toBeUndefined();
  });
});
