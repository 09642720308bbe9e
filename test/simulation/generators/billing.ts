/** `billingView` is what a manager last saw on To bill, which may be out of date by now. */
export const billingGenerators = {
  mark_billed: {
    weight: 6,
    generatePayload({ picker, billingView }) {
      const { target, unbilled_lines } = picker.pickCandidate(
        billingView.filter((detail) => detail.unbilled_lines.some(({ qty }) => qty !== 0)),
      );
      return { ...target, invoice_number: picker.pickName('INV'), lines: unbilled_lines };
    },
  },
  undo_bill: {
    generatePayload: ({ picker, billingView }) => ({
      bill_id: picker.pickCandidate(
        billingView.flatMap(({ bills }) => bills.filter((bill) => !bill.undone_at)),
      ).id,
    }),
  },
  set_billing_settings: {
    generatePayload: ({ random }) => ({ markup_percent: random.pickItem([0, 12.5, 40]) }),
  },
};
