import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

/** Declares the URL schemes that the app asks about. Without it `canOpenURL` says no, or throws. */
export const withLinkQueries: ConfigPlugin<string[]> = (config, schemes) => {
  const withIos = withInfoPlist(config, (ios) => {
    ios.modResults.LSApplicationQueriesSchemes = schemes;
    return ios;
  });
  return withAndroidManifest(withIos, (android) => {
    const { manifest } = android.modResults;
    const declared = manifest.queries
      .flatMap(({ intent }) => intent ?? [])
      .flatMap(({ data }) => data ?? [])
      .map((data) => data.$['android:scheme']);
    const intent = schemes
      .filter((scheme) => !declared.includes(scheme))
      .map((scheme) => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      }));
    if (intent.length > 0) manifest.queries.push({ intent });
    return android;
  });
};
