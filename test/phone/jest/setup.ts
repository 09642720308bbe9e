import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, jest } from '@jest/globals';
import './engine';
import { killApp } from '../support/app-process';
import { takeConsoleProblems } from '../support/console';

const NATIVE_DIRECTORY = join(__dirname, '../native');

for (const name of readdirSync(NATIVE_DIRECTORY)) jest.requireActual(join(NATIVE_DIRECTORY, name));

// React and the libraries report misuse only on the console.
afterEach(async () => {
  await killApp();
  expect(takeConsoleProblems()).toEqual([]);
});
