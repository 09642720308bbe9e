import { register } from 'tsx/esm/api';

register();

/** Imports a file of the repository in plain Node, outside Jest's sandbox. `path` is relative to the root. */
export function importSource(path) {
  return import(new URL(`../../../${path}`, import.meta.url).href);
}
