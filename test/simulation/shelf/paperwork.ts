import { listReceiptQuestions } from '@fti/domain/commands/orders/receipt-check';
import { findDuplicateQuestion } from '@fti/domain/commands/receipts/duplicate-check';
import { listOrderQuestions } from '@fti/domain/commands/receipts/order-check';
import { forgetDeclinedCounts } from '@fti/mobile/data/count-answers';
import { listOwnLateCountQuestions } from '@fti/mobile/data/late-count-answers';
import { RECEIPT_JOBS } from '@fti/server/features/receipts/jobs';
import { READ_RECEIPT_JOB_NAME } from '@fti/server/features/receipts/reading-queue';
import { createPhoto, uploadPhoto } from '../../support/receipts';

// A task is one person's record of one real event: `{ person, event, buildCommand }`. `buildCommand` fills in the form
// from what the person's phone shows, and returns undefined when that shows nothing left to record.

const readReceiptJob = RECEIPT_JOBS.find((job) => job.name === READ_RECEIPT_JOB_NAME);

/** Sends a photo of `paper`, which the server reads without error. Returns the receipt's id. */
async function sendPhoto({ server, organization, random }, person, paper, photoId) {
  const ids = { receipt_id: random.nextId(), photo_id: random.nextId() };
  await uploadPhoto(person.member, {
    ...ids,
    location_id: paper.shelf.locationId,
    photo: await createPhoto(photoId),
  });
  const { qty, unit_cost, vendor_text } = paper;
  server.receiptReader.reading = {
    vendor_text,
    total: qty * unit_cost,
    lines: [{ description: paper.shelf.productName, qty, unit_cost }],
  };
  await readReceiptJob.run(server.services, { org_id: organization.id, ...ids }, { logger: console });
  await person.synchronize();
  return ids.receipt_id;
}

function buildAcceptance(person, paper, receipt) {
  const { rows } = person;
  const { qty, unit_cost, shelf, propertyId } = paper;
  const lines = [
    {
      description: shelf.productName,
      qty,
      unit_cost,
      pack_quantity: 1,
      product_id: shelf.productId,
      accepted: true,
      issued: true,
    },
  ];
  const duplicate = findDuplicateQuestion(rows, receipt, lines);
  const isSamePaper = duplicate?.is_same_photo || paper.receiptIds.includes(duplicate?.receipt_id);
  const order_answers = listOrderQuestions(rows, receipt, { lines }, person.replica.clock.getTimestamp()).map(
    ({ order, portions, receivedQuantity }) => ({
      order_id: order.id,
      answer: order.id === paper.orderId ? portions[0] : 'separate',
      seen_received_qty: receivedQuantity,
    }),
  );
  const duplicate_answer = duplicate && (isSamePaper ? 'same' : 'separate');
  return {
    kind: 'accept_receipt',
    receipt_id: receipt.id,
    property_id: propertyId,
    lines,
    duplicate_answer,
    order_answers,
  };
}

/** `person` photographs `paper` and accepts it. Tasks with one `photoId` send the same picture. */
export function createReceiptTask(simulation, { person, event, paper, photoId }) {
  let receiptId;
  async function buildCommand() {
    if (!receiptId) {
      receiptId = await sendPhoto(simulation, person, paper, photoId);
      paper.receiptIds.push(receiptId);
    }
    return buildAcceptance(person, paper, person.rows.getRow('receipts', receiptId));
  }
  return { person, event, buildCommand };
}

/** `person` receives the order of `paper`, if their phone still lists it. */
export function createDeliveryTask({ person, event, paper }) {
  async function buildCommand() {
    const order_id = paper.orderId;
    if (!person.rows.getRow('orders', order_id)) await person.synchronize();
    const [line] = person.rows.findRows('order_lines', { order_id });
    if (line.qty_received > 0) return undefined;
    const lines = [{ order_line_id: line.id, qty: paper.qty }];
    const receipt_answers = listReceiptQuestions(
      person.rows,
      { order_id, lines },
      person.replica.clock.getTimestamp(),
    ).map(({ receipt }) => ({
      receipt_id: receipt.id,
      is_same_purchase: paper.receiptIds.includes(receipt.id),
    }));
    return { kind: 'receive_order', order_id, lines, receipt_answers };
  }
  return { person, event, buildCommand };
}

export async function synchronizeEveryone({ people }) {
  for (const person of [...people, ...people]) await person.synchronize();
}

/** Returns whether the task had anything to record. */
async function submitTask({ random, trace, tasksByClientId }, task, replaces_client_id) {
  const payload = await task.buildCommand();
  if (!payload) return false;
  const command = { ...payload, client_id: random.nextId(), replaces_client_id };
  tasksByClientId.set(command.client_id, task);
  trace.recordEvent('record', task.person.name, `event of ${task.event.time}`, JSON.stringify(command));
  for (const { count } of await task.person.recordEvent(task.event, command)) {
    trace.recordEvent(count.count_line_id ? 'count_question' : 'open_count_question', JSON.stringify(count));
  }
  return true;
}

/** Returns the real event that `movement` records, itself or as the copy that an answer has moved before a count. */
function findEvent(simulation, person, { client_id, offsets_movement_id }) {
  return offsets_movement_id
    ? findEvent(simulation, person, person.rows.getRow('movements', offsets_movement_id))
    : simulation.tasksByClientId.get(client_id).event;
}

/** Returns whether `submit` succeeded. "Only N on hand" can be right until another flag is resolved. */
function submitUnlessShort(submit) {
  return submit().then(
    () => true,
    (error) => (error.code === 'insufficient_stock' ? false : Promise.reject(error)),
  );
}

function answerLateQuestions(simulation, person) {
  return person.device.answerLateCountQuestions(({ count, recordedMovements: [movement] }) => {
    simulation.trace.recordEvent('late_count_question', movement.client_id, JSON.stringify(count));
    return simulation.world.wasInCount(findEvent(simulation, person, movement), count);
  });
}

async function resolveRejection(simulation, person, { id, reason }) {
  simulation.trace.recordEvent('resolve_rejection', id, reason);
  if (!(await submitTask(simulation, simulation.tasksByClientId.get(id), id)))
    await person.device.submitCommand({ kind: 'discard_rejection', rejected_client_id: id });
}

/** Returns a function for each notice on `person`'s Home. */
function listNotices(simulation, person) {
  const rejections = person.rows
    .findRows('command_results', { status: 'rejected', member_id: person.member.id })
    .filter(({ resolved_at }) => resolved_at === null);
  return [
    ...listOwnLateCountQuestions(person.rows)
      .slice(0, 1)
      .map(() => () => answerLateQuestions(simulation, person)),
    ...rejections.map((result) => () => resolveRejection(simulation, person, result)),
  ];
}

/** Resolves the first notice that can be, and returns whether there was one. */
async function resolveNextNotice(simulation) {
  for (const resolveNotice of simulation.people.flatMap((person) => listNotices(simulation, person))) {
    if (await submitUnlessShort(resolveNotice)) return true;
  }
  return false;
}

/** Answers the late count questions, resends or discards each rejected change, and decides each flagged receipt. */
export async function resolveFlags(simulation) {
  const { manager, papers, trace } = simulation;
  do await synchronizeEveryone(simulation);
  while (await resolveNextNotice(simulation));
  for (const { id, flags } of manager.rows.listRows('receipts')) {
    const paper = papers.find(({ receiptIds }) => receiptIds.includes(id));
    for (const { other_id } of flags) {
      const is_same_purchase = [...paper.receiptIds, paper.orderId].includes(other_id);
      trace.recordEvent('resolve_receipt_flag', id, is_same_purchase);
      await manager.device.submitCommand({
        kind: 'resolve_receipt_flag',
        receipt_id: id,
        other_id,
        is_same_purchase,
      });
      await synchronizeEveryone(simulation);
    }
  }
}

export async function completeTask(simulation, task) {
  const { person, event } = task;
  // Issue Parts remembers a no. For parts that a count has missed, people use "Record where they went", which asks again.
  if (simulation.world.wasCountedSince(event)) {
    for (const { id } of event.shelves) await forgetDeclinedCounts(person.replica, id);
  }
  if (await submitUnlessShort(() => submitTask(simulation, task))) return;
  // The parts were on the shelf, so the books lack a colleague's record or count.
  for (const colleague of simulation.people) {
    if (colleague.openCount?.isSubmitted === false) await colleague.submitCount();
  }
  await resolveFlags(simulation);
  await submitTask(simulation, task);
}
