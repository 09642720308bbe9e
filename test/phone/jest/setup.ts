import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { format } from 'node:util';
import { afterEach, expect, jest } from '@jest/globals';
import './engine';
import { killApp } from '../support/app-process';

const NATIVE_DIRECTORY = join(__dirname, '../native');

for (const name of readdirSync(NATIVE_DIRECTORY)) jest.requireActual(join(NATIVE_DIRECTORY, name));

// React and the libraries report misuse only on the console.
const consoleProblems = [];
for (const level of ['error', 'warn']) console[level] = (...args) => consoleProblems.push(format(...args));

// WatermelonDB logs each database that it creates.
const writeLog = console.log;
console.log = (...args) => String(args[0]).startsWith('[🍉]') || writeLog(...args);

afterEach(async () => {
  await killApp();
  expect(consoleProblems.splice(0)).toEqual([]);
});
