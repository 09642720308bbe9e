import type { Member } from '@fti/domain/rows/organization';
import { insertOrganization } from '@fti/server/features/accounts/organizations';
import { hashPassword } from '@fti/server/features/accounts/passwords';
import { createSession } from '@fti/server/features/accounts/sessions';
import { findUserByEmail } from '@fti/server/features/accounts/users';
import type { Connection } from '@fti/server/infrastructure/db/connection';
import { openDatabase } from '@fti/server/infrastructure/db/database';
import type { Caller } from '@fti/server/infrastructure/db/transaction';
import type { ServerOptions, Services } from '@fti/server/infrastructure/services/services';
import { DateTime } from 'luxon';
import { insertUser } from '../insert-user';
import { SeededRandom } from '../seeded-random';
import { ManualClock } from '../stand-ins/manual-clock';
import {
  DEMO_CLERK,
  DEMO_MANAGER,
  DEMO_ORGANIZATION,
  DEMO_VANS,
  EMPTY_ORGANIZATION,
  NEW_ADMIN,
  UNLINKED_EMAIL,
  type DemoMember,
} from './company';
import { HISTORY_DAYS } from './demo-context';
import { scheduleDemoJobs } from './schedule-jobs';
import { setUpCompany } from './set-up-company';
import { DAILY_STEPS } from './steps';

/** Old enough for untouched opening stock to show as not moving. */
const COMPANY_AGE_DAYS = 100;
const DEMO_MEMBERS = [DEMO_MANAGER, DEMO_CLERK, ...DEMO_VANS.map((van) => van.member)];
const DEMO_EMAILS = [UNLINKED_EMAIL, NEW_ADMIN.email, ...DEMO_MEMBERS.map((member) => member.email)];

function getStartOfWorkday(daysAgo: number): Date {
  return DateTime.now().minus({ days: daysAgo }).startOf('day').set({ hour: 8 }).toJSDate();
}

/** Returns a caller for each member, by member id. */
async function createOrganization(
  connection: Connection,
  organization: { id: string; name: string },
  demoMembers: DemoMember[],
  now: string,
): Promise<Map<string, Caller>> {
  const members: (Member & { email: string })[] = [];
  for (const { id, email, name, role } of demoMembers) {
    const user_id = await insertUser(connection, email, null);
    members.push({
      id,
      user_id,
      email,
      display_name: name,
      role,
      is_admin: role === 'manager',
      active: true,
    });
  }
  await insertOrganization(
    connection,
    { ...organization, time_zone: DateTime.now().zoneName, currency: 'USD', created_at: now },
    members,
  );
  const callers = new Map<string, Caller>();
  for (const { id, user_id, email } of members) {
    const session = await createSession(connection, { id: user_id, email, password_hash: null }, now);
    if (session) callers.set(id, { org_id: organization.id, sid: session.id });
  }
  return callers;
}

async function createDemo(services: Services, clock: ManualClock): Promise<void> {
  const now = clock.now().toISOString();
  const callers = await services.database.runAsOwner(async (connection) => {
    // Removes the rows of an interrupted run. The caller has checked that there is no real organization.
    await connection.query('truncate users, organizations, version_nonces cascade');
    await createOrganization(connection, EMPTY_ORGANIZATION, [NEW_ADMIN], now);
    return createOrganization(connection, DEMO_ORGANIZATION, DEMO_MEMBERS, now);
  });
  await setUpCompany({ services, clock, callers, random: new SeededRandom('company') });
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 1; daysAgo--) {
    clock.setTime(getStartOfWorkday(daysAgo));
    for (const runStep of DAILY_STEPS) {
      await runStep(
        { services, clock, callers, random: new SeededRandom(`${runStep.name}:${daysAgo}`) },
        daysAgo,
      );
    }
  }
  // This user is created last, so it marks a complete demo.
  await services.database.runAsOwner((connection) => insertUser(connection, UNLINKED_EMAIL, null));
}

/**
 * Creates the demo unless it exists or the database holds a real organization, schedules its jobs, and sets its
 * accounts' password. Returns whether the demo is there.
 */
export async function seedDemo(options: ServerOptions, password: string): Promise<boolean> {
  const clock = new ManualClock(getStartOfWorkday(COMPANY_AGE_DAYS));
  const database = await openDatabase(options.config.databaseUrl, clock);
  try {
    if (!(await database.runAsOwner((connection) => findUserByEmail(connection, UNLINKED_EMAIL)))) {
      const realOrganizations = await database.runAsOwner((connection) =>
        connection.query('select from organizations where id <> all ($1)', [
          [DEMO_ORGANIZATION.id, EMPTY_ORGANIZATION.id],
        ]),
      );
      if (realOrganizations.length > 0) return false;
      await createDemo({ ...options, clock, database }, clock);
    }
    clock.setTime(options.clock.now());
    await scheduleDemoJobs(database);
    const passwordHash = await hashPassword(password);
    await database.runAsOwner((connection) =>
      connection.query('update users set password_hash = $1 where email = any ($2)', [
        passwordHash,
        DEMO_EMAILS,
      ]),
    );
    return true;
  } finally {
    await database.close();
  }
}
