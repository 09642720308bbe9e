import type { DemoStep } from '../demo-context';
import { addBilling } from './billing';
import { addCounts } from './counts';
import { addDocuments } from './documents';
import { addInstalls } from './installs';
import { addIssuesAndAdjustments } from './issues';
import { addNicknames } from './nicknames';
import { addOrders } from './orders';
import { addPurchasing } from './purchasing';
import { addReceipts } from './receipts';
import { addRequestsAndHandovers } from './requests';
import { addReturns } from './returns';
import { addScores } from './scores';
import { addTemplates } from './templates';
import { addTransfersAndCorrections } from './transfers';

/** One day of the demo company, in order. */
export const DAILY_STEPS: DemoStep[] = [
  addIssuesAndAdjustments,
  addTransfersAndCorrections,
  addOrders,
  addPurchasing,
  addTemplates,
  addNicknames,
  addReceipts,
  addReturns,
  addDocuments,
  addCounts,
  addRequestsAndHandovers,
  addInstalls,
  addBilling,
  addScores,
];
