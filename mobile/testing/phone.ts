export function newPhone() {
  return {
    languageTag: 'en-GB',
    keychain: new Map<string, string>(),
    systemBrightness: 0.3,
    brightness: 0.3,
    /** Android only: the window has stopped following the system's brightness. */
    brightnessPinned: false,
    awakeTags: new Set<string>(),
  };
}

/** The state behind the mocked native modules. */
export const phone = newPhone();
