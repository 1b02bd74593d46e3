/** What the system's own permission prompts say. */
export const permissionTexts = {
  location: {
    ja: '近くの店舗を探すために位置情報を使います。位置情報は保存も送信もしません。',
    en: 'Your location is used to find nearby stores. It is never stored or sent.',
  },
  savePhotos: {
    ja: '選んだ壁紙を写真に保存します。',
    en: 'The wallpaper you choose is saved to your photos.',
  },
};
