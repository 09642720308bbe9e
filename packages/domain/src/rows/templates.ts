export type TemplateTables = Record<never, never>;

export const TEMPLATE_SYNC_RULES = {} as const;
