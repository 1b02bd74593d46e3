/** The browser build's addresses start with `/app`, and the same addresses open the phone app. */
export function redirectSystemPath({ path, initial }: { path: string; initial?: boolean }): string {
  const address = path.replace(/^([a-z][\w+.-]*:\/\/)?\/?app(?:\/|$)/i, '$1/');
  // A plain launch starts at the coupons, which saves drawing the tabs once more for a redirect.
  return initial && /^([\w+.-]+:)?\/*$/.test(address) ? '/coupons' : address;
}
