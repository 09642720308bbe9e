/**
 * Each file in ../rows exports `commands` by kind, `routes` by "METHOD /path/{parameter}", or both. A row has:
 * - `allowed`: the callers that succeed.
 * - `isolated`: the callers that succeed without reading or changing what the request is about.
 * - `build(company, member)`: sets `company` up, and returns a command or `{ params, query, body }` that is
 *   valid for `member`.
 */
const areas = Object.values(import.meta.glob('../rows/*.ts', { eager: true }));

export const COMMAND_ROWS = areas.flatMap((area) => Object.entries(area.commands ?? {}));
export const ROUTE_ROWS = areas.flatMap((area) => Object.entries(area.routes ?? {}));
