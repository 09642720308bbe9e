import type { ImportRecord } from '../wire/import-fields';
import { buildMatchKey } from './cells';

export function getStreet({ address, address_line_2 }: ImportRecord): string {
  return [address, address_line_2].filter(Boolean).join(', ');
}

/** Some exports have the whole address in one column, and its town in another too. */
export function buildAddress(record: ImportRecord): string {
  const { city, region, postal_code } = record;
  const street = getStreet(record);
  const hasCity = city !== undefined && `${buildMatchKey(street)},`.includes(`, ${buildMatchKey(city)},`);
  if (hasCity || (postal_code !== undefined && street.endsWith(` ${postal_code}`))) return street;
  return [street, city, [region, postal_code].filter(Boolean).join(' ')].filter(Boolean).join(', ');
}
