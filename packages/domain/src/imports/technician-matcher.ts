import type { Member } from '../rows/organization';
import { foldText } from '../search/tokenizer';

export type ExistingMember = Pick<Member, 'id' | 'display_name'>;

const NAME_SEPARATOR_PATTERN = /[,;/|&+]| and /i;

function splitName(name: string): string[] {
  return foldText(name)
    .split(/[\s.,]+/)
    .filter(Boolean);
}

/** "Ruiz, Ana" is Ana Ruiz. */
function buildNameKey(name: string): string {
  return splitName(name).sort().join();
}

/** Whether `name` is the first name of `fullName`, perhaps with an initial. */
function isShortName(name: string, fullName: string): boolean {
  const [firstName, initial, ...rest] = splitName(name);
  const fullWords = splitName(fullName);
  if (firstName !== fullWords[0] || rest.length > 0) return false;
  return initial === undefined || initial === fullWords.at(-1)?.charAt(0);
}

/** Finds the members that a dispatch system's cell of technicians names. */
export class TechnicianMatcher {
  /** The names that fit no member, or several. */
  readonly unknownNames = new Set<string>();
  private readonly idsByCell = new Map<string, string[]>();

  constructor(private readonly members: readonly ExistingMember[]) {}

  listMemberIds(cellText: string): string[] {
    const ids = this.idsByCell.get(cellText) ?? this.matchNames(cellText);
    this.idsByCell.set(cellText, ids);
    return ids;
  }

  private matchNames(cellText: string): string[] {
    const names = this.findMember(cellText) ? [cellText] : cellText.split(NAME_SEPARATOR_PATTERN);
    const ids = new Set<string>();
    for (const name of names.map((each) => each.trim()).filter(Boolean)) {
      const member = this.findMember(name);
      if (member) ids.add(member.id);
      else if (!/^unassigned$/i.test(name)) this.unknownNames.add(name);
    }
    return Array.from(ids);
  }

  private findMember(name: string): ExistingMember | undefined {
    const key = buildNameKey(name);
    const namesakes = this.members.filter(({ display_name }) => buildNameKey(display_name) === key);
    const matches =
      namesakes.length > 0
        ? namesakes
        : this.members.filter(({ display_name }) => isShortName(name, display_name));
    return matches.length === 1 ? matches[0] : undefined;
  }
}
