import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { PlanStep } from '@fti/domain/imports/plan';
import type { UndoStep } from '@fti/domain/imports/undo/decide-undo-steps';
import type { ImportProblem } from '@fti/domain/wire/imports';

/** A plan's lists are stored in pages, so that no reader holds or parses much at once. */
export const ITEMS_PER_PAGE = 2000;

/** Identifies an import. It is also the payload of the import job. */
export interface ImportKey {
  org_id: string;
  id: string;
}

interface PlanItems {
  steps: PlanStep | UndoStep;
  problems: ImportProblem;
}

export function getImportsDirectory(dataDirectory: string): string {
  return join(dataDirectory, 'imports');
}

/** The directory holds the uploaded file, and a subdirectory named after the plan's id. */
export function getImportDirectory(dataDirectory: string, importId: string): string {
  return join(getImportsDirectory(dataDirectory), importId);
}

export function getUploadPath(dataDirectory: string, importId: string): string {
  return join(getImportDirectory(dataDirectory, importId), 'upload');
}

export function getPlanDirectory(
  dataDirectory: string,
  { id, plan_id }: { id: string; plan_id: string },
): string {
  return join(getImportDirectory(dataDirectory, id), plan_id);
}

export function deleteDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

/** Deletes what an import that has ended no longer needs. Its problems stay for download. */
export async function deleteUploadAndSteps(importDirectory: string): Promise<void> {
  for (const path of await readdir(importDirectory, { recursive: true })) {
    if (/^(upload|steps-\d+\.json)$/.test(basename(path)))
      await rm(join(importDirectory, path), { force: true });
  }
}

function getPagePath(planDirectory: string, list: keyof PlanItems, itemIndex: number): string {
  return join(planDirectory, `${list}-${Math.floor(itemIndex / ITEMS_PER_PAGE)}.json`);
}

export async function writePlanList<List extends keyof PlanItems>(
  planDirectory: string,
  list: List,
  items: readonly PlanItems[List][],
): Promise<void> {
  await mkdir(planDirectory, { recursive: true });
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_PAGE) {
    const pageJson = JSON.stringify(items.slice(startIndex, startIndex + ITEMS_PER_PAGE));
    await writeFile(getPagePath(planDirectory, list, startIndex), pageJson, { flush: true });
  }
}

/** Returns the items from `startIndex` to the end of its page. */
export async function readPlanPage<List extends keyof PlanItems>(
  planDirectory: string,
  list: List,
  startIndex: number,
): Promise<PlanItems[List][]> {
  const pageJson = await readFile(getPagePath(planDirectory, list, startIndex), 'utf8');
  return (JSON.parse(pageJson) as PlanItems[List][]).slice(startIndex % ITEMS_PER_PAGE);
}
