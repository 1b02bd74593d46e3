/** The browser build's addresses start with `/app`, and the same addresses open the phone app. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^([a-z][\w+.-]*:\/\/)?\/?app(?:\/|$)/i, '$1/');
}
