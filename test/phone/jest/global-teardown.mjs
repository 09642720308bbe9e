export default function tearDownDatabase() {
  return globalThis.dropTemplateDatabase();
}
