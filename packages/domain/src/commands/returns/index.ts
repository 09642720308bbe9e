import { correctReturnCredit, creditReturn } from './credit-return';
import { updateReturn } from './return-details';
import { recordReturnLoss, reopenReturn } from './return-loss';
import { returnToSupplier } from './return-to-supplier';
import { returnUnderWarranty } from './return-under-warranty';
import { undoReturn } from './undo-return';

export const returnCommands = {
  correct_return_credit: correctReturnCredit,
  credit_return: creditReturn,
  record_return_loss: recordReturnLoss,
  reopen_return: reopenReturn,
  return_to_supplier: returnToSupplier,
  return_under_warranty: returnUnderWarranty,
  undo_return: undoReturn,
  update_return: updateReturn,
};
