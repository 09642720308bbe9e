import { format } from 'node:util';

const problems = [];

for (const level of ['error', 'warn']) console[level] = (...args) => problems.push(format(...args));

// WatermelonDB logs each database that it creates.
const writeLog = console.log;
console.log = (...args) => String(args[0]).startsWith('[🍉]') || writeLog(...args);

/** Returns the errors and warnings since the last call. Any that a test does not take fail it. */
export function takeConsoleProblems() {
  return problems.splice(0);
}
