import { beforeEach, expect, jest, test } from '@jest/globals';
import { signIn } from './support/actions';
import { organization } from './support/fixtures';
import { findButton } from './support/screen';

const MANAGER_HOME_PATH = '@/features/fleet/manager-home';
let hasLoadedManagerHome;

beforeEach(() => {
  hasLoadedManagerHome = false;
  jest.doMock(MANAGER_HOME_PATH, () => {
    hasLoadedManagerHome = true;
    return jest.requireActual(MANAGER_HOME_PATH);
  });
});

test.each([
  ['technician', false],
  ['manager', true],
])("a %s's start evaluates the fleet overview: %s", async (role, expected) => {
  await signIn(organization[role]);
  await findButton(/Van 1/);

  expect(hasLoadedManagerHome).toBe(expected);
});
