import { LOCATION_KINDS, type LocationKind } from '../rows/locations';
import type { ImportRecord } from '../wire/import-fields';
import { buildMatchKey } from './cells';
import {
  deriveImportedId,
  skipRow,
  type ExistingLocation,
  type PlanningContext,
  type SkipDecision,
} from './plan';
import { TextIndex } from './resaved-text';

function guessLocationKind(name: string, kindText = ''): LocationKind {
  const statedKind = LOCATION_KINDS.find((kind) => kind === kindText.toLowerCase());
  if (statedKind) return statedKind;
  const words = `${kindText} ${name}`;
  if (/\b(van|truck|vehicle|trailer)\b/i.test(words)) return 'van';
  if (/\b(warehouse|whse|shop|depot|store|storeroom|stockroom|yard|office|main|hq)\b/i.test(words))
    return 'warehouse';
  return /\b(site|jobsite)\b/i.test(words) ? 'site' : 'van';
}

/** Finds the location that a record names, and plans the creation of those that do not exist. */
export class LocationMatcher {
  private readonly locationsByName: TextIndex<ExistingLocation>;
  private readonly existingIds: Set<string>;
  private readonly fileKeys: Set<string>;
  private readonly matchesByKey = new Map<string, ExistingLocation | SkipDecision>();
  /** The kind of each location that the file names, and that neither exists nor is in the plan yet. */
  private readonly unplannedKinds = new Map<ExistingLocation, LocationKind>();

  constructor(private readonly context: PlanningContext) {
    const { locations, undoneIds } = context.existingData;
    const keptLocations = locations.filter(({ id }) => !undoneIds.has(id));
    this.locationsByName = new TextIndex((location) => location.name, keptLocations);
    this.existingIds = new Set(keptLocations.map((location) => location.id));
    this.fileKeys = new Set(context.records.map((record) => buildMatchKey(record.location ?? '')));
  }

  findLocation({ location: name, location_kind }: ImportRecord): ExistingLocation | SkipDecision {
    if (name === undefined) return skipRow('Has no location');
    const key = buildMatchKey(name);
    const match =
      this.matchesByKey.get(key) ?? this.matchName(name) ?? this.addUnknownLocation(name, location_kind);
    this.matchesByKey.set(key, match);
    return match;
  }

  /** Adds the location's creation to the plan, unless it exists or is planned already. */
  planLocation(record: ImportRecord, location: ExistingLocation): void {
    const { plan, existingData } = this.context;
    const kind = this.unplannedKinds.get(location);
    if (kind === undefined) return;
    this.unplannedKinds.delete(location);
    if (existingData.undoneIds.has(location.id))
      return plan.addCommand(record, { kind: 'restore_location', location_id: location.id });
    plan.addCommand(record, {
      kind: 'create_location',
      location_id: location.id,
      name: location.name,
      location_kind: kind,
      // An assignment would force that member's devices into a full download.
      assigned_member_ids: [],
    });
  }

  private matchName(name: string): ExistingLocation | SkipDecision | undefined {
    const [location, otherLocation] = this.locationsByName.findItems(name).filter((candidate) => {
      const key = buildMatchKey(candidate.name);
      return key === buildMatchKey(name) || !this.fileKeys.has(key);
    });
    if (location && otherLocation)
      return skipRow(`The location could be ${location.name} or ${otherLocation.name}. Rename one of them.`);
    return location?.archived ? skipRow(`${location.name} is archived. Restore it first.`) : location;
  }

  private addUnknownLocation(name: string, kindText: string | undefined): ExistingLocation | SkipDecision {
    const { plan, options } = this.context;
    const kind = guessLocationKind(name, kindText);
    plan.unknownLocations.push({ name, kind });
    if (!options.create_locations) return skipRow(`There is no location named “${name}”`);
    const location = {
      id: deriveImportedId('locations', buildMatchKey(name), this.existingIds),
      name,
      archived: false,
    };
    this.unplannedKinds.set(location, kind);
    return location;
  }
}
