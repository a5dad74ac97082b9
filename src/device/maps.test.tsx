import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type * as React from 'react';
import { Text, View } from 'react-native';

import { MAP_COLORS } from '@/components/map/map-colors';
import { STYLE_TIMEOUT_MS } from '@/device/mapbox/use-mapbox-status';
import { nativeMaps, type MapViewProps } from '@/device/maps';
import { createPointFeature } from '@/lib/map-projection';

const mockExtra = { mapboxAccessToken: '' };
const mockSetCamera = jest.fn();

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual<typeof React>('react');
  const componentNames = [
    'MapView',
    'Camera',
    'ShapeSource',
    'CircleLayer',
    'LineLayer',
    'SymbolLayer',
    'MarkerView',
    'Images',
    'Image',
  ];

  const createMockComponent = (name: string) =>
    function MockComponent({ ref, ...props }: { id?: string; ref?: React.Ref<object> }) {
      useImperativeHandle(ref, () => ({
        setCamera: mockSetCamera,
        getClusterExpansionZoom: () => Promise.resolve(11),
      }));
      return createElement(name, { ...props, testID: props.id ?? name });
    };

  return {
    ...Object.fromEntries(componentNames.map((name) => [name, createMockComponent(name)])),
    setAccessToken: jest.fn(() => Promise.resolve(null)),
    setTelemetryEnabled: jest.fn(),
  };
});

const castle = { spotId: 'castle', title: 'Matsue Castle', genre: 'sight', lat: 35.475, lng: 133.05 } as const;

function TestMap(overrides: Partial<MapViewProps>) {
  return (
    <nativeMaps.MapView
      cameraTarget={{ coordinates: [{ lat: 35.4, lng: 133 }], maxZoom: 9 }}
      viewport={{ width: 400, height: 800 }}
      insets={{ top: 0, bottom: 0 }}
      isInteractive
      pins={[castle]}
      colorScheme="light"
      colors={MAP_COLORS.light}
      language="en"
      isOffline={false}
      renderGenreIcon={() => <View />}
      fallback={<Text>Fallback map</Text>}
      {...overrides}
    />
  );
}

function expectCameraOnCastle(zoomLevel: number) {
  const expectedStop: Record<string, unknown> = {
    centerCoordinate: [expect.closeTo(castle.lng, 5), expect.closeTo(castle.lat, 5)],
    zoomLevel: expect.closeTo(zoomLevel),
  };
  expect(mockSetCamera).toHaveBeenLastCalledWith(expect.objectContaining(expectedStop));
}

beforeEach(() => {
  jest.useFakeTimers();
  // Mapbox is configured once per token.
  mockExtra.mapboxAccessToken = `pk.${crypto.randomUUID()}`;
});

describe('nativeMaps.MapView availability', () => {
  it('renders the fallback without calling Mapbox when there is no token', async () => {
    mockExtra.mapboxAccessToken = '';

    await render(<TestMap />);

    expect(screen.getByText('Fallback map')).toBeOnTheScreen();
    expect(setAccessToken).not.toHaveBeenCalled();
  });

  it('constructs no native map until setAccessToken resolves', async () => {
    jest.mocked(setAccessToken).mockReturnValueOnce(new Promise(() => undefined));

    await render(<TestMap />);

    expect(screen.queryByTestId('MapView')).toBeNull();
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
  });

  it('disables telemetry once the token is set', async () => {
    await render(<TestMap />);

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('renders the fallback after a loading error before the style has loaded', async () => {
    await render(<TestMap />);

    await fireEvent(screen.getByTestId('MapView'), 'mapLoadingError');

    expect(screen.getByText('Fallback map')).toBeOnTheScreen();
  });

  it('renders the fallback when the style times out', async () => {
    await render(<TestMap />);

    await act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

    expect(screen.getByText('Fallback map')).toBeOnTheScreen();
  });

  it('keeps the pins when a tile fails after the style has loaded', async () => {
    await render(<TestMap />);
    await fireEvent(screen.getByTestId('MapView'), 'didFinishLoadingStyle');

    await fireEvent(screen.getByTestId('MapView'), 'mapLoadingError');
    await act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

    expect(screen.getByTestId('pin-circles')).toBeOnTheScreen();
  });
});

describe('nativeMaps.MapView appearance', () => {
  it('uses the dark style for the dark color scheme', async () => {
    await render(<TestMap colorScheme="dark" />);

    expect(screen.getByTestId('MapView')).toHaveProp('styleURL', 'mapbox://styles/mapbox/dark-v11');
  });

  it('requests zh-Hans labels for Chinese', async () => {
    await render(<TestMap language="zh" />);

    expect(screen.getByTestId('MapView')).toHaveProp('localizeLabels', { locale: 'zh-Hans' });
  });

  it.each(['logoPosition', 'attributionPosition'])('keeps %s above the bottom inset', async (propName) => {
    await render(<TestMap insets={{ top: 0, bottom: 200 }} />);

    expect(screen.getByTestId('MapView')).toHaveProp(propName, expect.objectContaining({ bottom: 208 }));
  });

  it('omits text layers while offline', async () => {
    await render(<TestMap isOffline stops={[{ ...castle, number: 1, status: 'next' }]} />);

    expect(screen.queryAllByTestId(/titles|counts|numbers/)).toEqual([]);
  });

  it('omits a route part with one vertex, which is not a valid LineString', async () => {
    const start: [number, number] = [133, 35.4];
    const end: [number, number] = [133.1, 35.5];

    await render(<TestMap route={{ passed: [start], remaining: [start, end] }} />);

    expect(screen.getByTestId('route').props.shape).toMatchObject({
      features: [{ geometry: { coordinates: [start, end] } }],
    });
  });
});

describe('nativeMaps.MapView interaction', () => {
  it('reports the spotId of a pressed pin', async () => {
    const onSpotPress = jest.fn();
    await render(<TestMap onSpotPress={onSpotPress} />);

    await fireEvent(screen.getByTestId('pins'), 'press', { features: [createPointFeature(castle, castle)] });

    expect(onSpotPress).toHaveBeenCalledWith('castle');
  });

  it('zooms one level past the expansion zoom of a pressed cluster', async () => {
    await render(<TestMap />);

    await fireEvent(screen.getByTestId('pins'), 'press', { features: [createPointFeature(castle, { cluster: true })] });

    expectCameraOnCastle(12);
  });

  it('moves the camera to a new cameraTarget', async () => {
    await render(<TestMap />);

    await screen.rerender(<TestMap cameraTarget={{ coordinates: [castle], maxZoom: 15 }} />);

    expectCameraOnCastle(15);
  });
});
