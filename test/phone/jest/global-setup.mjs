import { importSource } from './import-source.mjs';

export default async function setUpDatabase() {
  const { default: createTemplateDatabase } = await importSource('test/support/global-setup.ts');
  globalThis.dropTemplateDatabase = await createTemplateDatabase();
}
