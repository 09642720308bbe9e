// The entry point of the preview process, which answers one `PreviewRequest` at a time.
import { readFile } from 'node:fs/promises';
import { buildPreview, planImport, readImportFile, type FileReading } from '@fti/domain/imports/preview';
import { systemClock } from '@fti/domain/primitives/time';
import { openDatabase } from '../../../infrastructure/db/database';
import { readSheets } from '../../../infrastructure/spreadsheets/read-sheets';
import { UnreadableFileError } from '../../../infrastructure/spreadsheets/unreadable-file-error';
import { writePlanList } from '../files';
import { OUT_OF_MEMORY_MESSAGE, type PreviewRequest, type PreviewResponse } from './messages';
import { readExistingData } from './read-existing-data';

/** The heap limit does not cover buffers, which is what an archive unpacks into. */
const MAX_BUFFER_BYTES = 400 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 50;

async function readUpload({ uploadPath, options }: PreviewRequest): Promise<FileReading> {
  return readImportFile(await readSheets(await readFile(uploadPath)), options);
}

async function createPreview(request: PreviewRequest): Promise<PreviewResponse> {
  const reading = await readUpload(request);
  // A read transaction records no time, so the choice of clock has no effect.
  const database = await openDatabase(request.databaseUrl, systemClock);
  const existingData = await database
    .read(request.caller, (transaction) => readExistingData(transaction, request.options.kind))
    .finally(() => database.close());
  const plan = planImport(reading, existingData);
  await writePlanList(request.planDirectory, 'steps', plan.steps);
  await writePlanList(request.planDirectory, 'problems', plan.problems);
  return {
    preview: buildPreview(reading, plan),
    stepCount: plan.steps.length,
    residentBytes: process.memoryUsage.rss(),
  };
}

function sendResponse(response: PreviewResponse): void {
  process.send?.(response);
}

function checkBufferMemory(): void {
  if (process.memoryUsage().arrayBuffers > MAX_BUFFER_BYTES) sendResponse({ refusal: OUT_OF_MEMORY_MESSAGE });
}

/** Any error besides a refusal ends the process. */
async function answerRequest(request: PreviewRequest): Promise<void> {
  const memoryTimer = setInterval(checkBufferMemory, MEMORY_CHECK_INTERVAL_MS);
  try {
    sendResponse(await createPreview(request));
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    sendResponse({ refusal: error.message });
  } finally {
    clearInterval(memoryTimer);
  }
}

process.once('disconnect', () => process.exit());
process.on('message', (request: PreviewRequest) => void answerRequest(request));
