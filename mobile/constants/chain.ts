/** The chain's identity. With the pictures in `assets/`, it is all that a chain changes in the app. */
export const chain = {
  name: { ja: 'こもれび食堂', en: 'Komorebi Shokudo' },
  websiteUrl: 'https://example.com/',
  colors: {
    /** Text and buttons: it needs a contrast of 4.5 on white and on `tint`. */
    primary: '#2E7D32',
    /** The dark end of gradients. */
    deep: '#174D1C',
    /** Decoration only, never text. */
    accent: '#53B175',
    tint: '#EAF5EA',
  },
  /** Links such as `komorebi://app/coupons` open the app. */
  scheme: 'komorebi',
  iosBundleId: 'com.example.komorebi',
  androidPackage: 'com.example.komorebi',
  /** The companion app behind "Send to car navigation". These are NaviCon's values. */
  carNavigation: {
    scheme: 'navicon',
    /** What follows `scheme://`. Each `{name}` is filled in, URL-encoded. */
    link: 'setPOI?ver=1.4&ll={lat},{lng}&appName={appName}&title={title}&tel={tel}',
    /** The id that the chain registered with the companion app's maker. */
    appName: 'komorebi',
    appStoreId: '368186022',
    androidPackage: 'jp.co.denso.navicon.view',
  },
} as const;
