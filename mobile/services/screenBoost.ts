import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

const KEEP_AWAKE_TAG = 'clerk';

let boosted = false;
let usualBrightness: number | null = null;
// One change at a time, or a quick reopening would note full brightness as the usual one.
let lastChange: Promise<unknown> = Promise.resolve();

async function brighten(): Promise<void> {
  usualBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restoreBrightness(): Promise<void> {
  const level = usualBrightness;
  usualBrightness = null;
  if (level === null) return;
  // Setting a level on Android would pin the window to it, and iOS has no other way back.
  await (Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(level));
}

/** Full brightness and no sleep. Where a device refuses either, the screen is shown all the same. */
export function setScreenBoost(on: boolean): void {
  if (on === boosted) return;
  boosted = on;
  lastChange = lastChange.then(() =>
    Promise.allSettled(
      on
        ? [brighten(), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]
        : [restoreBrightness(), deactivateKeepAwake(KEEP_AWAKE_TAG)],
    ),
  );
}
