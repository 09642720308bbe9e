import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

/** Runs the product's own code over `paths`, and yields one result per file or query. */
export type Evaluator = (paths: string[]) => AsyncIterable<object>;

const kinds = readdirSync(new URL('kinds', import.meta.url)).map((file) => basename(file, '.ts'));
const [kind = '', ...paths] = process.argv.slice(2);

if (!kinds.includes(kind) || paths.length === 0) {
  console.error(`Usage: npm run -s evaluate -- ${kinds.join('|')} FILE...`);
  process.exit(2);
}

const { evaluateFiles } = (await import(`./kinds/${kind}.ts`)) as { evaluateFiles: Evaluator };
for await (const result of evaluateFiles(paths)) console.log(JSON.stringify(result));
