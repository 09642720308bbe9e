import { COMMAND_KINDS } from '@fti/domain/commands/registry';
import { expect } from 'vitest';
import { checkRow } from './support/check-row';
import { test } from './support/company';
import { buildPushBody } from './support/requests';
import { COMMAND_ROWS } from './support/table';

test('every command has one row in test/access/rows', () => {
  expect(COMMAND_ROWS.map(([kind]) => kind).toSorted()).toEqual(COMMAND_KINDS.toSorted());
});

test.for(COMMAND_ROWS)('%s applies only for its allowed callers', ([kind, row], { server }) =>
  checkRow(server, 'POST /sync/push', {
    ...row,
    wrapRequest: (fields) => ({ body: buildPushBody(server, kind, fields) }),
  }),
);
