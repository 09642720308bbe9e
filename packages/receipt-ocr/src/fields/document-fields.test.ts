import { describe, expect, test } from 'vitest';
import { parseSheet } from '../../../../test/support/receipt-layout';

const TABLE = `

      QTY  DESCRIPTION                                 PRICE    AMOUNT
      4    BALL VALVE                                  11.40     45.60
                                                       TOTAL     45.60`;

describe('references', () => {
  test('reads values beside their labels', () => {
    expect(
      parseSheet(`
      Order No:  735184              Invoice No:  735184-02
      Cust. P.O.:  PO-2701-7K4       Job Name:  MAPLE COURT${TABLE}`),
    ).toMatchObject({
      invoice_number: '735184-02',
      po_number: 'PO-2701-7K4',
      job_number: 'MAPLE COURT',
    });
  });

  test('reads values under their labels', () => {
    expect(
      parseSheet(`
      ORDER DATE   INVOICE DATE   INVOICE NUMBER   CUSTOMER ORDER NUMBER
      12/28/26     01/05/27       S884.001         PO-2701-7K4${TABLE}`),
    ).toMatchObject({
      purchase_date: '2027-01-05',
      invoice_number: 'S884.001',
      po_number: 'PO-2701-7K4',
    });
  });

  test('does not take a post office box for an order', () => {
    expect(parseSheet(`      P.O. Box 9158${TABLE}`).po_number).toBeUndefined();
  });

  test('reads the job on a till receipt', () => {
    expect(
      parseSheet(`
      WAX RING          6.00
      TOTAL             6.00
      PO/JOB: 27-0063`).po_number,
    ).toBe('27-0063');
  });
});

describe('kinds', () => {
  test('knows an invoice by its title', () => {
    expect(parseSheet(`      INVOICE${TABLE}`).document_kind).toBe('invoice');
  });

  test('knows a packing slip by its lack of prices', () => {
    expect(
      parseSheet(`
      QTY SHIPPED   DESCRIPTION
                4   BALL VALVE`),
    ).toMatchObject({ document_kind: 'packing_slip', total: null });
  });

  test('makes returns of the unsigned lines of a credit memo', () => {
    expect(parseSheet(`      CREDIT MEMO${TABLE}`)).toMatchObject({
      document_kind: 'credit_memo',
      total: -45.6,
      lines: [{ qty: -4, unit_cost: 11.4 }],
    });
  });

  test('keeps an invoice with one credited line an invoice', () => {
    expect(
      parseSheet(`
      INVOICE
      QTY  DESCRIPTION                                 PRICE    AMOUNT
      4    BALL VALVE                                  11.40     45.60
      -1   CONTACTOR                                   19.00   (19.00)`),
    ).toMatchObject({
      document_kind: 'invoice',
      lines: [{ qty: 4 }, { qty: -1, unit_cost: 19 }],
    });
  });
});

test('takes the supplier, not the buyer, for the vendor', () => {
  expect(
    parseSheet(`
      Bill To:                        Remit To:
      RIDGELINE PLUMBING LLC          BIRCHWOOD SUPPLY CO
      2746 Quill Bend                 1400 Industrial Parkway${TABLE}`).vendor_text,
  ).toBe('BIRCHWOOD SUPPLY CO');
});
