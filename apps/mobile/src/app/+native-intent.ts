/** expo-router drops the fragment of a link with the app's scheme, where a mailed code is, but keeps a path's. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes('#') ? path.replace(/^[^/]+:\/\/\/?/, '/') : path;
}
