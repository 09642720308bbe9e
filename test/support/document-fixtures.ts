import { test as baseTest } from './fixtures';
import { createSentOrder } from './orders';

/** `bin` is empty, and `line` orders 60 elbows for it at $2 as "PO 77". */
export const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 0 })),
  line: async ({ organization, bin }, provide) =>
    provide((await createSentOrder(organization, [bin], 60))[0]),
  technician: ({ organization }, provide) => provide(organization.technician),
  manager: ({ organization }, provide) => provide(organization.manager),
});
