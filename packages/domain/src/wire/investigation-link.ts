import type { MovementFilter } from './history';

/** Returns the address of the Movements screen, whose parameters are the fields of `filter`. */
export function buildInvestigationHref(filter: MovementFilter): string {
  const parameters = Object.entries<string | undefined>({ ...filter }).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `/movements?${parameters.join('&')}`;
}
