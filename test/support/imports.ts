import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

function parseState(response) {
  if (response.statusCode !== 200)
    throw new Error(`Import request returned ${response.statusCode}: ${response.body}`);
  return response.json();
}

/** Returns fastify's injected response. `content` is text or a buffer. */
export function uploadImportFile(member, kind, content) {
  return member.request('POST', `/api/imports?kind=${kind}&file_name=list.csv`, Buffer.from(content));
}

/** Uploads a file, applies any `options` besides `kind`, and returns the draft's `ImportState`. */
export async function previewImport(member, content, { kind, ...options }) {
  const draft = parseState(await uploadImportFile(member, kind, content));
  if (Object.keys(options).length === 0) return draft;
  return parseState(await member.request('POST', `/api/imports/${draft.id}/preview`, { kind, ...options }));
}

export function requestConfirmation(member, { id, plan_id }) {
  return member.request('POST', `/api/imports/${id}/confirm`, { plan_id });
}

/** Returns the `ImportState` once the import is no longer running. */
export async function waitForImport(member, { id }) {
  for (;;) {
    const state = parseState(await member.request('GET', `/api/imports/${id}`));
    if (state.status !== 'running') return state;
    await delay(POLL_INTERVAL_MS);
  }
}

export async function finishImport(member, draft) {
  return waitForImport(member, parseState(await requestConfirmation(member, draft)));
}

export async function runImport(member, content, options) {
  return finishImport(member, await previewImport(member, content, options));
}

/** Returns fastify's injected response. */
export function requestUndo(member, { id }) {
  return member.request('POST', `/api/imports/${id}/undo`);
}

/** Returns the `UndoState` of a draft. */
export async function previewUndo(member, importState) {
  return parseState(await requestUndo(member, importState));
}

export async function undoImport(member, importState) {
  return finishImport(member, await previewUndo(member, importState));
}

export const BINS = { kind: 'bins' };
export const CATALOG = { kind: 'catalog' };

export function buildBinsFile(...lines) {
  return ['Location,Shelf,SKU,Name,Cost,Quantity,Min,Max', ...lines].join('\n');
}

/** Returns "Van 1 A1 T1: 5" for each active bin, sorted. */
export async function listStock(organization) {
  const [bins, products, locations] = await Promise.all(
    ['bins', 'products', 'locations'].map((table) => organization.findRows(table)),
  );
  return bins
    .filter((bin) => !bin.archived)
    .map(({ location_id, product_id, code, quantity }) => {
      const { name } = locations.find(({ id }) => id === location_id);
      return `${name} ${code} ${products.find(({ id }) => id === product_id).sku}: ${quantity}`;
    })
    .sort();
}
