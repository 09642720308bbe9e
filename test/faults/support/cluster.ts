import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ChildProcess, findFreePort, runProgram } from '../../support/child-process';
import { readCodeBlock } from './operating-guide';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

function findBinaryDirectory() {
  if (!existsSync(DEBIAN_DIRECTORY)) return String(execFileSync('pg_config', ['--bindir'])).trim();
  return readdirSync(DEBIAN_DIRECTORY)
    .toSorted((left, right) => right - left)
    .map((version) => join(DEBIAN_DIRECTORY, version, 'bin'))
    .find((directory) => existsSync(join(directory, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function getServerUser() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const readId = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: readId('-u'), gid: readId('-g') };
}

export const BINARY_DIRECTORY = findBinaryDirectory();
export const SERVER_USER = getServerUser();

/** A PostgreSQL cluster in a temporary directory, on a free loopback port. */
class Cluster {
  constructor(directory, port, password) {
    Object.assign(this, { directory, port });
    this.databaseUrl = `postgres://inventory:${password}@127.0.0.1:${port}/inventory`;
  }

  async start() {
    const args = ['-D', 'data', '-h', '127.0.0.1', '-p', this.port, '-k', this.directory];
    this.process = new ChildProcess(join(BINARY_DIRECTORY, 'postgres'), args, {
      ...SERVER_USER,
      cwd: this.directory,
    });
    await this.process.waitForOutput('ready to accept connections');
  }

  runAsSuperuser(sql) {
    const args = [
      `--host=${this.directory}`,
      `--port=${this.port}`,
      '--username=postgres',
      '--set=ON_ERROR_STOP=1',
    ];
    execFileSync(join(BINARY_DIRECTORY, 'psql'), args, { input: sql });
  }

  /** SIGQUIT aborts every backend without a checkpoint, so the next start runs crash recovery. */
  crash() {
    return this.process.sendSignal('SIGQUIT');
  }

  async destroy() {
    await this.crash();
    await rm(this.directory, { recursive: true, force: true });
  }
}

/** Starts a new cluster, and creates the owner and the empty database as docs/operating.md says. */
export async function createCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'inventory-cluster-'));
  await chown(directory, SERVER_USER.uid, SERVER_USER.gid);
  await runProgram(
    join(BINARY_DIRECTORY, 'initdb'),
    [
      '--no-sync',
      '--no-locale',
      '--username=postgres',
      '--auth-local=trust',
      '--auth-host=scram-sha-256',
      'data',
    ],
    { ...SERVER_USER, cwd: directory },
  );
  const password = randomUUID();
  const cluster = new Cluster(directory, await findFreePort(), password);
  await cluster.start();
  cluster.runAsSuperuser(readCodeBlock('Install', 'sql').replace('...', password));
  return cluster;
}
