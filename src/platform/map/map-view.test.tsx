import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, PixelRatio, Platform, View } from 'react-native';

import { describeOnPlatform } from '../../../test/support/platform';
import { MapView } from './map-view';
import { Marker } from './marker';
import { PatternOverlay, Polygon, Polyline, TileOverlay } from './overlays';

const mockCommands = {
  getCamera: jest.fn(),
  pointForCoordinate: jest.fn(),
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  redraw: jest.fn(),
};
const mockOnMount = jest.fn();

jest.mock('expo-file-system', () => ({ Paths: { cache: { uri: 'file:///cache/' } } }));
jest.mock('react-native-maps', () => {
  const React = jest.requireActual('react');
  const createComponent = (testID) =>
    function NativeComponent({ ref, ...props }) {
      React.useImperativeHandle(ref, () => mockCommands);
      React.useEffect(() => mockOnMount(testID), []);
      return React.createElement('View', { ...props, testID });
    };
  return {
    __esModule: true,
    default: createComponent('map'),
    Marker: createComponent('marker'),
    Polygon: createComponent('polygon'),
    Polyline: createComponent('polyline'),
    UrlTile: createComponent('tile'),
  };
});

const ORIGIN = { lat: 0, lon: 0 };
const CAMERA = { center: ORIGIN, zoom: 14, headingDeg: 0 };
const MARKER_PROPS = { coordinate: ORIGIN, width: 40, height: 20, contentKey: 'caution' };
const MAP_PRESS_EVENT = { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } };

function getNativeProps(testID) {
  return screen.getByTestId(testID).props;
}

function emitNativeEvent(testID, handlerName, ...args) {
  return act(async () => getNativeProps(testID)[handlerName](...args));
}

async function completeNativeMount() {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  await emitNativeEvent('map', 'onMapReady');
}

async function renderMap({ isReady = true, ...props } = {}) {
  const ref = createRef();
  const baseProps = {
    ref,
    initialCamera: CAMERA,
    mapType: 'standard',
    themeName: 'dark',
    ...props,
  };
  render(<MapView {...baseProps} />);
  if (isReady) await completeNativeMount();
  return {
    moveCamera: (camera, durationMs) =>
      act(() => ref.current.moveCamera({ ...CAMERA, ...camera }, durationMs)),
    setProps: (newProps) => screen.rerender(<MapView {...baseProps} {...newProps} />),
  };
}

// At an altitude of 20 km, this map shows 10 m per point and centers 25 points below its middle.
beforeEach(() => {
  jest.clearAllMocks();
  mockCommands.getCamera.mockResolvedValue({
    center: { latitude: 0, longitude: 0 },
    heading: 0,
    ...Platform.select({ ios: { altitude: 20_000 }, android: { zoom: 13.934 } }),
  });
  mockCommands.pointForCoordinate.mockImplementation(async ({ longitude }) => ({
    x: 200 + longitude * 11_120,
    y: 425,
  }));
});

describe('camera', () => {
  it('converts the zoom to the measured altitude and center on Apple Maps only', async () => {
    await renderMap();

    expect(mockCommands.setCamera.mock.lastCall[0]).toMatchObject(
      Platform.select({
        ios: {
          altitude: expect.closeTo(19_110, -1),
          center: { latitude: expect.closeTo(-0.002146, 5) },
        },
        android: { zoom: 14, center: { latitude: 0 } },
      }),
    );
  });

  it.each([
    ['onRegionChange', 'onCameraMove'],
    ['onRegionChangeComplete', 'onCameraIdle'],
  ])('on %s, passes the zoom and the center of the view to %s', async (handlerName, propName) => {
    const listener = jest.fn();
    await renderMap({ [propName]: listener });

    await emitNativeEvent('map', handlerName, {}, { isGesture: true });

    expect(listener.mock.lastCall[0]).toMatchObject({
      zoom: expect.closeTo(13.934),
      center: { lat: expect.closeTo(Platform.select({ ios: 0.002246, android: 0 }), 5) },
    });
  });

  it('applies a move that was requested before the map was ready', async () => {
    const map = await renderMap({ isReady: false });
    map.moveCamera({ headingDeg: 90 }, 300);

    await completeNativeMount();

    expect(mockCommands.animateCamera.mock.calls).toMatchObject([
      [{ heading: 90 }, { duration: 300 }],
    ]);
  });

  it('keeps the center when the attribution is inset', async () => {
    await renderMap({ attributionInset: 90 });

    expect(getNativeProps('map').mapPadding).toMatchObject({ top: 90, bottom: 90 });
  });
});

describe('presses', () => {
  it('passes the coordinate of a map press', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress });

    await emitNativeEvent('map', 'onPress', MAP_PRESS_EVENT);

    expect(onPress.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
  });

  it('drops the map press that follows a marker press', async () => {
    jest.spyOn(performance, 'now').mockReturnValue(0);
    const [onMapPress, onMarkerPress] = [jest.fn(), jest.fn()];
    await renderMap({
      onPress: onMapPress,
      children: <Marker {...MARKER_PROPS} onPress={onMarkerPress} />,
    });

    await emitNativeEvent('marker', 'onPress');
    await emitNativeEvent('map', 'onPress', MAP_PRESS_EVENT);

    expect(onMarkerPress).toHaveBeenCalledTimes(1);
    expect(onMapPress).not.toHaveBeenCalled();
  });

  it('passes a press on a marker without a handler to the map', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress, children: <Marker {...MARKER_PROPS} /> });

    await emitNativeEvent('marker', 'onPress');

    expect(onPress.mock.calls).toEqual([[ORIGIN]]);
  });
});

it('gives dashes a butt cap, and physical pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await renderMap({ children: <Polyline coordinates={[ORIGIN]} dashPattern={[6, 4]} /> });

  expect(getNativeProps('polyline')).toMatchObject({
    lineCap: 'butt',
    lineDashPattern: Platform.select({ ios: [6, 4], android: [18, 12] }),
  });
});

it('mounts a line again when it changes from dashed to solid', async () => {
  const map = await renderMap({
    children: <Polyline coordinates={[ORIGIN]} dashPattern={[6, 4]} />,
  });
  mockOnMount.mockClear();

  map.setProps({ children: <Polyline coordinates={[ORIGIN]} /> });

  expect(mockOnMount.mock.calls).toEqual([['polyline']]);
});

it('passes an empty list for a polygon without holes', async () => {
  await renderMap({ children: <Polygon coordinates={[ORIGIN]} /> });

  expect(getNativeProps('polygon').holes).toEqual([]);
});

it('reads offline tiles from a plain path', async () => {
  await renderMap({
    children: <TileOverlay directoryUri="file:///app%20data/tiles/" maxZoom={13} />,
  });

  expect(getNativeProps('tile')).toMatchObject({
    offlineMode: true,
    tileCachePath: '/app data/tiles',
    maximumNativeZ: 13,
  });
});

it('stacks the tile overlays by their highest zoom, between the two patterns', async () => {
  await renderMap({
    children: [
      <PatternOverlay key="grid" imageUri="file:///grid.png" layer="belowTiles" />,
      <TileOverlay key="coarse" directoryUri="file:///tiles" maxZoom={10} />,
      <TileOverlay key="detailed" directoryUri="file:///tiles" maxZoom={14} />,
      <PatternOverlay key="dimming" imageUri="file:///dimming.png" layer="aboveTiles" />,
    ],
  });

  const zIndices = screen.getAllByTestId('tile').map((tile) => tile.props.zIndex);
  expect(zIndices).toEqual([-100, -40, -36, -1]);
});

describeOnPlatform('ios', () => {
  it("rotates a marker's content by its heading minus the camera's", async () => {
    const content = <View testID="symbol" />;
    const map = await renderMap({
      children: (
        <Marker {...MARKER_PROPS} headingDeg={120}>
          {content}
        </Marker>
      ),
    });

    map.moveCamera({ headingDeg: 90 }, 300);

    expect(screen.getByTestId('symbol').parent.parent).toHaveStyle({
      transform: [{ rotate: '30deg' }],
    });
  });

  it('describes a pressable marker to VoiceOver as a button', async () => {
    await renderMap({
      children: <Marker {...MARKER_PROPS} accessibilityLabel="Helicopter" onPress={jest.fn()} />,
    });

    expect(screen.getByRole('button', { name: 'Helicopter' })).toHaveProp('testID', 'marker');
  });

  it('mounts the shapes again above tiles that mount later', async () => {
    const shapes = [
      <Polygon key="fill" coordinates={[]} />,
      <Polyline key="border" coordinates={[]} />,
    ];
    const map = await renderMap({ children: shapes });
    mockOnMount.mockClear();

    map.setProps({
      children: [...shapes, <TileOverlay key="tiles" directoryUri="file:///tiles" maxZoom={13} />],
    });

    expect(mockOnMount.mock.calls.flat()).toEqual(['tile', 'polygon', 'polyline']);
  });

  it('replaces the base map for the map type none', async () => {
    await renderMap({ mapType: 'none' });

    expect(getNativeProps('tile').shouldReplaceMapContent).toBe(true);
  });
});

describeOnPlatform('android', () => {
  it.each([
    [{ contentKey: 'warning' }, 1],
    [{ coordinate: { lat: 1, lon: 1 }, headingDeg: 45 }, 0],
  ])('after a change of %j, redraws the marker %i times', async (change, redrawCount) => {
    const map = await renderMap({ children: <Marker {...MARKER_PROPS} /> });
    mockCommands.redraw.mockClear();

    map.setProps({ children: <Marker {...MARKER_PROPS} {...change} /> });

    expect(mockCommands.redraw).toHaveBeenCalledTimes(redrawCount);
  });

  it.each([
    [0, 0.5, 40],
    [10, 0.25, 40],
    [50, 0, 70],
    [-50, 1, 70],
  ])('for offsetX %i, anchors at %d of a bitmap of width %i', async (offsetX, anchorX, width) => {
    await renderMap({ children: <Marker {...MARKER_PROPS} offsetX={offsetX} /> });

    const { anchor, children } = getNativeProps('marker');
    expect([anchor.x, children.props.style.width]).toEqual([anchorX, width]);
  });

  it.each([
    [true, 'Helicopter'],
    [false, undefined],
  ])('with TalkBack %s, gives the marker the title %s', async (isEnabled, expectedTitle) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isEnabled);

    await renderMap({ children: <Marker {...MARKER_PROPS} accessibilityLabel="Helicopter" /> });

    expect(getNativeProps('marker').title).toBe(expectedTitle);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])(
    'after a move with isGesture %s, sends a recreated map %i camera commands',
    async (isGesture, commandCount) => {
      await renderMap();
      await emitNativeEvent('map', 'onRegionChangeComplete', {}, { isGesture });
      mockCommands.setCamera.mockClear();

      await emitNativeEvent('map', 'onMapReady');

      expect(mockCommands.setCamera).toHaveBeenCalledTimes(commandCount);
    },
  );

  it('restyles the map when the theme changes', async () => {
    const map = await renderMap();

    map.setProps({ themeName: 'light' });

    expect(getNativeProps('map').customMapStyle[0].stylers).toEqual([{ color: '#F1F0EA' }]);
  });
});
