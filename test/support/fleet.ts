import { listAttentionItems } from '@fti/domain/fleet/attention';
import { sumStockByLocation } from '@fti/domain/fleet/stock-totals';
import { createSyncedDevice } from './test-device';

export async function readFleetActivity({ manager }) {
  const response = await manager.request('GET', '/api/fleet');
  if (response.statusCode !== 200)
    throw new Error(`/api/fleet returned ${response.statusCode}: ${response.body}`);
  return response.json();
}

/** Returns the `AttentionSources` of a manager's newly synced device. */
export async function readAttentionSources(organization) {
  const { snapshot, client } = await createSyncedDevice(organization.manager);
  const activity = await client.api.request('/api/fleet');
  await client.close();
  const products = snapshot.listRows('products');
  return {
    rows: snapshot,
    now: activity.read_at,
    stockByLocation: sumStockByLocation(snapshot.listRows('bins'), products),
    activity,
  };
}

export async function readAttentionItems(organization, kind) {
  return listAttentionItems(await readAttentionSources(organization)).filter((item) => item.kind === kind);
}
