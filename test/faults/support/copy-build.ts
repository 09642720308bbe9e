import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Copies dist/ out of the checkout, where a file or package that the build lacks cannot be resolved. */
export default async function copyBuild(project) {
  const buildDirectory = await mkdtemp(join(tmpdir(), 'inventory-build-'));
  await cp(new URL('../../../dist', import.meta.url), buildDirectory, { recursive: true });
  project.provide('buildDirectory', buildDirectory);
  return () => rm(buildDirectory, { recursive: true });
}
