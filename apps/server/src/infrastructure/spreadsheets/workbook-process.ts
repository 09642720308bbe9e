// Reads a `WorkbookContent` as JSON from standard input, and writes the workbook to standard output.
import { json } from 'node:stream/consumers';
import { buildWorkbook, type WorkbookContent } from './build-workbook';

process.stdout.write(await buildWorkbook((await json(process.stdin)) as WorkbookContent));
