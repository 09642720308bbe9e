// The entry point of the preview process, which answers one `PreviewRequest` at a time.
import { readFile } from 'node:fs/promises';
import type { ImportPlan } from '@fti/domain/imports/plan';
import { buildPreview, planImport, readImportFile, type FileReading } from '@fti/domain/imports/preview';
import type { UndoPlan } from '@fti/domain/imports/undo/undo-plan';
import type { ImportOptions } from '@fti/domain/wire/imports';
import { openDatabase } from '../../../infrastructure/db/database';
import type { Transaction } from '../../../infrastructure/db/transaction';
import { readSheets } from '../../../infrastructure/spreadsheets/read-sheets';
import { UnreadableFileError } from '../../../infrastructure/spreadsheets/unreadable-file-error';
import { writePlanList } from '../files';
import {
  OUT_OF_MEMORY_MESSAGE,
  type PreviewRequest,
  type PreviewResponse,
  type PreviewResult,
} from './messages';
import { planUndo } from './plan-undo';
import { readExistingData } from './read-existing-data';

/** The heap limit does not cover buffers, which is what an archive unpacks into. */
const MAX_BUFFER_BYTES = 400 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 50;

interface PlannedSource {
  plan: ImportPlan | UndoPlan;
  preview: PreviewResult['preview'];
}

/** Runs `callback` on one snapshot, with the organization's currency. */
async function readDatabase<Result>(
  { databaseUrl, caller, now }: PreviewRequest,
  callback: (transaction: Transaction, currency: string) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(databaseUrl, { now: () => new Date(now) });
  return database
    .read(caller, async (transaction) => {
      const [organization] = await transaction.query<{ currency: string }>(
        'select currency from organizations',
      );
      if (!organization) throw new Error(`Organization ${transaction.orgId} does not exist`);
      return callback(transaction, organization.currency);
    })
    .finally(() => database.close());
}

async function readUpload(uploadPath: string, options: ImportOptions): Promise<FileReading> {
  return readImportFile(await readSheets(await readFile(uploadPath), options.encoding), options);
}

async function planSource(request: PreviewRequest): Promise<PlannedSource> {
  const { source } = request;
  if ('journalImportId' in source) {
    const plan = await readDatabase(request, (transaction, currency) =>
      planUndo(transaction, source.journalImportId, currency),
    );
    return { plan, preview: plan.buildPreview() };
  }
  const reading = await readUpload(source.uploadPath, source.options);
  const existingData = await readDatabase(request, (transaction, currency) =>
    readExistingData(transaction, source.options.kind, currency),
  );
  const plan = planImport(reading, existingData);
  return { plan, preview: buildPreview(reading, plan) };
}

async function createPreview(request: PreviewRequest): Promise<PreviewResponse> {
  const { plan, preview } = await planSource(request);
  await writePlanList(request.planDirectory, 'steps', plan.steps);
  await writePlanList(request.planDirectory, 'problems', plan.problems);
  return { preview, stepCount: plan.steps.length, residentBytes: process.memoryUsage.rss() };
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
