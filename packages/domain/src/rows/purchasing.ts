export type PurchasingTables = Record<never, never>;

export const PURCHASING_SYNC_RULES = {} as const;
