import { formatCount } from '@fti/domain/primitives/text';
import type { Mail } from '../../infrastructure/mail/mailer';
import { toPrintableLine } from '../../infrastructure/pdf/document';
import { renderPurchaseOrder } from './purchase-order-files';
import type { PurchaseOrderDocument } from './read-purchase-orders';

function buildText({ purchase_order, sections, organization, buyer }: PurchaseOrderDocument): string {
  const { number, supplier_name, account_number, instructions, note } = purchase_order;
  const sectionLines = sections.map(
    ({ location_name, lines }) => `- ${toPrintableLine(location_name)}: ${formatCount(lines.length, 'line')}`,
  );
  const paragraphs = [
    `Hello ${supplier_name},`,
    `Our purchase order ${number} is attached. The PDF and the CSV hold the same order, so please fill it once.`,
    account_number && `Our account: ${account_number}`,
    ['Please pack and mark these separately:', ...sectionLines].join('\n'),
    instructions && `Delivery: ${instructions}`,
    note && `Note: ${note}`,
    'Reply to this email if anything is out of stock or its price has changed.',
    `${buyer.name}\n${organization.name}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export async function buildPurchaseOrderMail(
  content: PurchaseOrderDocument,
  recipient: string,
): Promise<Mail> {
  const { number } = content.purchase_order;
  return {
    to: recipient,
    replyTo: content.buyer.email,
    subject: `Purchase order ${number} from ${toPrintableLine(content.organization.name)}`,
    text: buildText(content),
    attachments: [
      {
        filename: `${number}.pdf`,
        contentType: 'application/pdf',
        content: await renderPurchaseOrder(content, 'pdf'),
      },
      {
        filename: `${number}.csv`,
        contentType: 'text/csv; charset=utf-8',
        content: await renderPurchaseOrder(content, 'csv'),
      },
    ],
  };
}
