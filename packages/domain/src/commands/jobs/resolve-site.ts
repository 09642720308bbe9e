import { buildSiteProperty, type JobSite, type PropertyMatcher } from '../../jobs/match-property';
import type { Property } from '../../rows/catalog';
import { getCurrentRow } from '../../rows/current-row';
import type { Job } from '../../rows/jobs';
import type { RowReader } from '../../rows/row-store';
import type { CreatePropertyPayload } from '../catalog/create-property';
import type { UpdatePropertyPayload } from '../catalog/update-property';

export interface ResolvedSite {
  /** As it is after `command`. */
  property: Property;
  /** Creates the property, or restores an archived one. */
  command?:
    | ({ kind: 'create_property' } & CreatePropertyPayload)
    | ({ kind: 'update_property' } & UpdatePropertyPayload);
}

/** Returns the property at `site` for `job`, which is undefined for a new one. One that was created for this address is reused even if it was edited since. */
export function resolveSite(
  rows: RowReader,
  matcher: PropertyMatcher,
  site: JobSite,
  job: Pick<Job, 'property_id'> | undefined,
): ResolvedSite {
  const newProperty = buildSiteProperty(site);
  const property = getCurrentRow(
    rows,
    'properties',
    (matcher.findProperty(site, job?.property_id) ?? newProperty).id,
  );
  if (!property) {
    const { id, label, address_text } = newProperty;
    return {
      property: newProperty,
      command: { kind: 'create_property', property_id: id, label, address_text },
    };
  }
  if (!property.archived) return { property };
  return {
    property: { ...property, archived: false },
    command: { kind: 'update_property', property_id: property.id, archived: false },
  };
}
