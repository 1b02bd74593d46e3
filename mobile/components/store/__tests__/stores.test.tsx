import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as Location from 'expo-location';
import { Linking, Platform, ScrollView } from 'react-native';
import { launch, press, setAppState, wait } from '@/testing/app';
import { aStore } from '@/testing/fixtures';
import { standIn } from '@/testing/standIn';

const mockDevice = { type: 1, mapKey: true };
const mockAnimate = jest.fn();

jest.mock('expo-device', () => ({
  DeviceType: { PHONE: 1, TABLET: 2 },
  get deviceType() {
    return mockDevice.type;
  },
}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(async () => undefined),
}));
jest.mock('@/services/mapSupport', () => ({ canShowMap: () => mockDevice.mapKey }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function NativeMap({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return createElement('NativeMap', props);
  }
  return { __esModule: true, default: NativeMap, Marker: 'Marker', Circle: 'Circle' };
});

// The sheet gives the list a function to render, as the real one does.
jest
  .spyOn(require('@gorhom/bottom-sheet'), 'useBottomSheetScrollableCreator')
  .mockReturnValue((props) => <ScrollView {...props} />);

const BANNER = 'Turn on location to see nearby stores';
const FIX = { coords: { latitude: 35.66, longitude: 139.7 } };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const OSAKA = {
  name: '大阪市',
  label: '大阪府大阪市',
  kind: 'municipality',
  prefecture: '大阪府',
  lat: 34.69,
  lng: 135.5,
  approximate: false,
  likely: true,
};
const location = jest.mocked(Location);
const markers = () => screen.UNSAFE_queryAllByType('Marker');
const layOut = (element, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: 390, height } } });

async function openMap() {
  await launch('/stores');
  layOut(screen.getByTestId('store-finder'), 700);
  layOut(screen.getByTestId('store-search-bar'), 110);
  await wait();
  const map = screen.UNSAFE_getByType('NativeMap');
  layOut(map, 700);
  fireEvent(map, 'mapReady');
  await wait();
  return map;
}

let openURL, canOpenURL, openSettings;
beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockDevice, { type: 1, mapKey: true });
  openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  canOpenURL = jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true);
  openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.getCurrentPositionAsync.mockResolvedValue(FIX);
  standIn.answer('GET /stores', [
    aStore({ name: 'A&B #1店' }),
    aStore({ id: 'umeda', name: '梅田店', kana: '', lat: 34.7, lng: 135.5 }),
  ]);
});

describe('the map', () => {
  it('asks on first open, then pins the stores within 20 km of the diner', async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
    location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    const map = await openMap();
    expect(map.props).toMatchObject({ showsUserLocation: true, mapPadding: { top: 110, bottom: 307 } });
    expect(mockAnimate.mock.lastCall[0]).toMatchObject(FIX.coords);
    expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({ center: FIX.coords, radius: 20_000 });
    expect(markers().map(({ props }) => props)).toMatchObject([
      { title: 'A&B #1店', tracksViewChanges: false },
    ]);
  });

  it('lets each of the stores at one point be chosen', async () => {
    standIn.answer('GET /stores', [aStore(), aStore({ id: 'upstairs', name: '二階店' })]);
    const map = await openMap();
    expect(markers()).toHaveLength(1);
    fireEvent.press(markers()[0]);
    await wait();
    fireEvent(map, 'regionChangeComplete', mockAnimate.mock.lastCall[0]);
    expect(new Set(markers().map(({ props }) => props.coordinate.longitude)).size).toBe(2);
    fireEvent.press(markers().find(({ props }) => props.title === '二階店'));
    await wait();
    expect(screen.getByTestId('store-row-upstairs')).toHaveTextContent(/Route/);
  });

  it('is left out when it cannot be shown, and the list works alone', async () => {
    mockDevice.mapKey = false;
    await launch('/stores');
    await wait();
    expect(screen.getByTestId('store-row-shibuya')).toHaveTextContent(/270 m/);
    expect(screen.UNSAFE_queryByType('NativeMap')).toBeNull();
  });
});

describe('location', () => {
  it('asks again only when the diner says so', async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    await openMap();
    expect(screen.getByText(BANNER)).toBeTruthy();
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await press('Allow');
    expect(screen.getByTestId('store-row-shibuya')).toHaveTextContent(/270 m/);
  });

  it.each([
    ['blocked', { status: 'denied', canAskAgain: false }],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' }, android: { accuracy: 'coarse' } }],
  ])('leads to Settings when %s, and looks again on return', async (_, permission) => {
    location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
    await openMap();
    await press('Settings');
    expect(openSettings).toHaveBeenCalled();
    expect(screen.getByText(BANNER)).toBeTruthy();
    location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    await setAppState('active');
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  it('offers to turn it on when it is off', async () => {
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    await openMap();
    await press('Turn on');
    expect(Platform.OS === 'ios' ? openSettings : location.enableNetworkProviderAsync).toHaveBeenCalled();
  });

  it('gives up waiting after 8 s, and a late fix leaves a newer search alone', async () => {
    let arrive;
    location.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
    standIn.answer('GET /geocode', [OSAKA]);
    const map = await openMap();
    await wait(8000);
    expect(screen.getByText(BANNER)).toBeTruthy();
    fireEvent.changeText(screen.getByTestId('store-search'), '大阪市');
    fireEvent(screen.getByTestId('store-search'), 'submitEditing');
    await wait();
    await act(async () => arrive(FIX));
    expect(map.props.showsUserLocation).toBe(true);
    expect(screen.getByTestId('store-row-umeda')).toHaveTextContent(/1\.1 km/);
    expect(mockAnimate.mock.lastCall[0]).toMatchObject({ latitude: OSAKA.lat, longitude: OSAKA.lng });
  });
});

describe('store detail', () => {
  it('dials the store on a phone', async () => {
    await launch('/stores/shibuya');
    await wait();
    await press('Call');
    expect(openURL).toHaveBeenCalledWith('tel:0300000001');
  });

  it.each([
    ['a tablet that claims to dial', () => (mockDevice.type = 2)],
    ['a phone with no dialler', () => canOpenURL.mockResolvedValue(false)],
    ['a system that will not say', () => canOpenURL.mockRejectedValue(new Error('Not declared'))],
  ])('shows the number and no button on %s', async (_, arrange) => {
    arrange();
    await launch('/stores/shibuya');
    await wait();
    expect(screen.getByText('03-0000-0001').props.selectable).toBe(true);
    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  });

  it('hands the store to the map app and to car navigation', async () => {
    await launch('/stores/shibuya');
    await press('Route');
    await press('Send to car navigation');
    canOpenURL.mockResolvedValue(false);
    await press('Send to car navigation');
    const ios = Platform.OS === 'ios';
    expect(openURL.mock.calls.flat()).toEqual([
      ios
        ? 'https://maps.apple.com/?daddr=35.658,139.7016'
        : 'https://www.google.com/maps/dir/?api=1&destination=35.658,139.7016',
      'navicon://setPOI?ver=1.4&ll=35.658,139.7016&appName=komorebi&title=Komorebi%20Shokudo%20A%26B%20%231%E5%BA%97&tel=0300000001',
      ios
        ? 'https://apps.apple.com/jp/app/id368186022'
        : 'https://play.google.com/store/apps/details?id=jp.co.denso.navicon.view',
    ]);
  });

  it('lists only the coupons that the store takes', async () => {
    await launch('/stores/shibuya');
    await wait();
    expect(screen.getByTestId('coupon-card-karaage')).toBeTruthy();
    expect(screen.queryByTestId('coupon-card-soba')).toBeNull();
  });
});
