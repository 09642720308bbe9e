import { DateTime } from 'luxon';

/** Returns the date `days` from now in the time zone of a test organization. */
export function getLocalDate(clock, days = 0) {
  return DateTime.fromJSDate(clock.now(), { zone: 'America/Chicago' }).plus({ days }).toISODate();
}

/** Assigns a job at the organization's property to its technician for today, unless `fields` say otherwise. */
export function assignJob(organization, fields = {}) {
  const { manager, technician, propertyId } = organization;
  const { date = getLocalDate(manager.server.clock), member = technician, ...jobFields } = fields;
  return manager.applyCommand({
    kind: 'save_job',
    job_number: 'WO-7',
    property_id: propertyId,
    visits: [{ date, member_ids: [member.id] }],
    ...jobFields,
  });
}
