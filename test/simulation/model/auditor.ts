import assert from 'node:assert/strict';
import { unpackRows } from '@fti/domain/wire/packed-rows';
import { createSyncedDevice } from '../../support/test-device';
import { checkActions, checkLostActions, listAppliedCommands } from './check-actions';
import { checkBilling } from './check-billing';
import { checkConvergence, checkPhotos } from './check-convergence';
import { checkLedger } from './check-ledger';
import { checkScope, checkSnapshot } from './check-snapshot';
import { checkTimes } from './check-times';
import { readServerRows, readServerState } from './server-rows';

/** The reason given when a database constraint catches what `decide` missed. */
const DATABASE_REFUSAL_REASON = 'The server could not save this change';

/** Records what the users of one run did, and checks the server and the phones against it. */
export class Auditor {
  /** By `client_id`, oldest first. */
  actions = new Map();
  photos = [];
  appliedKinds = new Set();
  /** The status of each command's first push result, by `client_id`. */
  firstStatuses = new Map();
  /** The server's state when it issued each pull cursor. */
  serverStatesByCursor = new Map();
  newPhonesByMemberId = new Map();

  constructor({ server, organization, trace }) {
    Object.assign(this, { server, organization, trace });
  }

  async recordSetup() {
    this.setupClientIds = (await this.organization.findRows('command_results')).map((result) => result.id);
  }

  /** The caller sets the action's `outcome` to `confirmed` or `refused` when the app answers the user. */
  recordAction(phone, { command, stockChanges, needsConnection }) {
    const action = {
      command,
      stockChanges,
      needsConnection,
      phone,
      memberId: phone.member.id,
      trueTimeMs: this.server.clock.now().getTime(),
      lastPullTimeMs: Date.parse(phone.client.replica.lastPull.serverTime),
      outcome: 'unknown',
    };
    this.trace.recordEvent('command', phone.name, JSON.stringify(command));
    this.actions.set(command.client_id, action);
    return action;
  }

  async checkServerReply({ path, memberId, status, body }) {
    const expectedStatuses = path === '/receipts/upload' ? [200, 401, 403, 409] : [200, 401];
    assert.ok(expectedStatuses.includes(status), `${path} returned ${status}: ${body.message}`);
    if (status === 401)
      this.trace.recordEvent(path === '/session/refresh' ? 'refused_sign_in_token' : 'refused_jwt');
    else if (path === '/sync/pull') await this.checkPullPage(memberId, body);
    else if (path === '/sync/push') for (const result of body.results) this.checkPushResult(result);
  }

  async checkPullPage(memberId, page) {
    if (page.reset) this.trace.recordEvent('full_download');
    if (page.catalog_backlog) this.trace.recordEvent('catalog_backlog');
    if (page.has_more) this.trace.recordEvent('page_boundary');
    const serverState = await readServerState(this.server, this.organization, memberId);
    const changes = unpackRows(page.rows);
    checkScope(serverState, (table) => changes[table] ?? [], 'A pull reply');
    this.serverStatesByCursor.set(page.cursor, serverState);
  }

  checkPushResult({ client_id, status, reason = '' }) {
    const { kind } = this.actions.get(client_id).command;
    const label = `${kind} ${client_id}`;
    const firstStatus = this.firstStatuses.get(client_id);
    this.trace.recordEvent(firstStatus ? 'command_repeated' : `command_${status}`, label, reason);
    assert.ok(reason !== DATABASE_REFUSAL_REASON, `${label} was rejected with "${reason}"`);
    if (firstStatus) {
      const expectedStatus = firstStatus === 'applied' ? 'duplicate' : 'rejected';
      assert.ok(status === expectedStatus, `${label} was ${firstStatus}, and its repeat was ${status}`);
      return;
    }
    assert.ok(status !== 'duplicate', `${label} was answered as a duplicate on its first arrival`);
    this.firstStatuses.set(client_id, status);
    if (status === 'applied') this.appliedKinds.add(kind);
  }

  checkReplica(phoneName, { lastPull, snapshot }) {
    if (!lastPull) return;
    checkSnapshot(
      this.serverStatesByCursor.get(lastPull.cursor),
      snapshot.getValue(),
      this.actions,
      phoneName,
    );
  }

  async checkBilling() {
    const rows = await readServerRows(this.organization);
    await checkBilling(this.organization, rows, listAppliedCommands(rows, this.actions));
  }

  /** Call once every phone has sent its work. */
  async checkFinalServerRows() {
    this.finalRows = await readServerRows(this.organization);
    const [malformed] = this.finalRows.findRows('command_results', { is_well_formed: false });
    assert.ok(!malformed, `Command ${malformed?.command_json} fails its schema: ${malformed?.reason}`);
    checkActions(this.finalRows, this.actions, this.setupClientIds);
    checkLedger(this.finalRows, this.actions);
    checkTimes(this.finalRows, this.actions);
    await this.checkBilling();
  }

  /** Runs `restore`, and forgets the decisions that it erases. The server may decide those commands differently. */
  async recordRestore(restore) {
    const appliedIds = (await this.organization.findRows('command_results', { status: 'applied' })).map(
      ({ id }) => id,
    );
    await restore();
    const keptIds = new Set((await this.organization.findRows('command_results')).map(({ id }) => id));
    this.lostClientIds = appliedIds.filter((id) => !keptIds.has(id));
    for (const id of this.firstStatuses.keys()) if (!keptIds.has(id)) this.firstStatuses.delete(id);
    this.newPhonesByMemberId.clear();
  }

  /** Call once every phone has resent its work after `recordRestore`. */
  async checkRestoredServerRows() {
    this.finalRows = await readServerRows(this.organization);
    checkLostActions(
      this.finalRows,
      this.lostClientIds.map((id) => this.actions.get(id)),
    );
    checkLedger(this.finalRows, this.actions);
    await this.checkBilling();
  }

  /** Call once `phone` has pulled after `checkFinalServerRows`. */
  async checkFinalPhone(phone) {
    const { member } = phone;
    const newPhone = this.newPhonesByMemberId.get(member.id) ?? (await createSyncedDevice(member));
    this.newPhonesByMemberId.set(member.id, newPhone);
    checkConvergence(phone, {
      serverRows: this.finalRows,
      serverState: await readServerState(this.server, this.organization, member.id),
      newPhoneSnapshot: newPhone.snapshot,
    });
    const uploads = this.photos
      .filter((photo) => photo.phone === phone && photo.memberId === member.id)
      .map((photo) => photo.upload);
    checkPhotos(phone, uploads, this.finalRows);
  }
}
