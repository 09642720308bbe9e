import { LOCATION_KINDS, type LocationKind } from '../rows/locations';
import type { ImportRecord } from '../wire/import-fields';
import { buildMatchKey } from './cells';
import { deriveImportedId, skipRow, type ExistingLocation, type ImportPlan, type SkipDecision } from './plan';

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
  private readonly locationsByName: Map<string, ExistingLocation>;
  private readonly existingIds: Set<string>;
  /** The kind of each location that the file names, and that neither exists nor is in the plan yet. */
  private readonly unplannedKinds = new Map<ExistingLocation, LocationKind>();

  constructor(
    locations: readonly ExistingLocation[],
    private readonly plan: ImportPlan,
    private readonly createsLocations: boolean,
  ) {
    this.locationsByName = new Map(locations.map((location) => [buildMatchKey(location.name), location]));
    this.existingIds = new Set(locations.map((location) => location.id));
  }

  findLocation({ location: name, location_kind }: ImportRecord): ExistingLocation | SkipDecision {
    if (name === undefined) return skipRow('Has no location');
    const location =
      this.locationsByName.get(buildMatchKey(name)) ?? this.addUnknownLocation(name, location_kind);
    if (location.archived) return skipRow(`${location.name} is archived. Restore it first.`);
    const isAvailable = this.createsLocations || this.existingIds.has(location.id);
    return isAvailable ? location : skipRow(`There is no location named “${name}”`);
  }

  /** Adds a `create_location` to the plan, unless the location exists or is planned already. */
  planLocation(record: ImportRecord, location: ExistingLocation): void {
    const kind = this.unplannedKinds.get(location);
    if (kind === undefined) return;
    this.unplannedKinds.delete(location);
    this.plan.addCommand(record, {
      kind: 'create_location',
      location_id: location.id,
      name: location.name,
      location_kind: kind,
      // An assignment would force that member's devices into a full download.
      assigned_member_ids: [],
    });
  }

  private addUnknownLocation(name: string, kindText: string | undefined): ExistingLocation {
    const key = buildMatchKey(name);
    const location = { id: deriveImportedId('locations', key, this.existingIds), name, archived: false };
    const kind = guessLocationKind(name, kindText);
    this.locationsByName.set(key, location);
    this.unplannedKinds.set(location, kind);
    this.plan.unknownLocations.push({ name, kind });
    return location;
  }
}
