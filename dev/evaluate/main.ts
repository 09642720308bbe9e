import { argv, exit } from 'node:process';

interface Evaluator {
  /** Runs the product's own code over `paths`, and yields one result per file or query. */
  evaluateFiles(paths: string[]): AsyncIterable<object>;
}

// Imported on demand, so that one kind does not load another's decoder or native library.
const EVALUATOR_LOADERS = new Map<string, () => Promise<Evaluator>>([
  ['barcodes', () => import('./kinds/barcodes')],
  ['parts-lists', () => import('./kinds/parts-lists')],
  ['receipts', () => import('./kinds/receipts')],
  ['search', () => import('./kinds/search')],
]);

const [kind = '', ...paths] = argv.slice(2);
const loadEvaluator = EVALUATOR_LOADERS.get(kind);

if (!loadEvaluator || paths.length === 0) {
  console.error(`Usage: npm run -s evaluate -- ${Array.from(EVALUATOR_LOADERS.keys()).join('|')} FILE...`);
  exit(2);
}

const evaluator = await loadEvaluator();
for await (const result of evaluator.evaluateFiles(paths)) console.log(JSON.stringify(result));
