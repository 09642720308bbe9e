import { LIMITS } from '../../primitives/limits';
import { collapseSpaces, isSameName } from '../../primitives/text';

/** Drops blank and repeated nicknames, and those past the limit, which only a merge can reach. */
export function normalizeNicknames(nicknames: string[]): string[] {
  return nicknames
    .map(collapseSpaces)
    .filter(
      (name, index, names) => name !== '' && names.findIndex((each) => isSameName(each, name)) === index,
    )
    .slice(0, LIMITS.nicknamesPerProduct);
}
