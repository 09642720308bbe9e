import { toSingleLine } from '@fti/domain/accounts/members';
import { formatRoundedMoney } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Organization } from '@fti/domain/rows/organization';
import type { Mail } from '../../infrastructure/mail/mailer';
import type { MorningSummary } from './read-morning-summary';

const LISTED_ENTRY_COUNT = 7;
/** A narrow Home shows the list only when `view` asks for it. */
const ATTENTION_HREF = '/?view=attention';

interface Link {
  text: string;
  href: string;
}

interface Section {
  heading: string;
  links: Link[];
}

function listTotalLinks({ unbilled, overcharged, creditsOwed }: MorningSummary, currency: string): Link[] {
  return [
    { amount: unbilled, suffix: 'installed and not billed', href: '/billing' },
    { amount: overcharged, suffix: 'overcharged', href: '/receipts?status=invoices' },
    { amount: creditsOwed, suffix: 'of credits owed', href: '/returns' },
  ]
    .filter(({ amount }) => Math.round(amount) > 0)
    .map(({ amount, suffix, href }) => ({ text: `${formatRoundedMoney(amount, currency)} ${suffix}`, href }));
}

/** A group has no screen of its own, so it opens Home. */
function listAttentionLinks({ attentionEntries }: MorningSummary, currency: string): Link[] {
  const links = attentionEntries.slice(0, LISTED_ENTRY_COUNT).map((entry) => ({
    text: joinDetails(
      entry.title,
      entry.subtitle,
      Math.round(entry.value) > 0 && formatRoundedMoney(entry.value, currency),
    ),
    href: 'href' in entry ? entry.href : ATTENTION_HREF,
  }));
  const omittedCount = attentionEntries.length - links.length;
  return omittedCount > 0
    ? [...links, { text: `${omittedCount} more on Home`, href: ATTENTION_HREF }]
    : links;
}

function renderText({ heading, links }: Section): string {
  return [heading, ...links.map(({ text, href }) => `- ${text}\n  ${href}`)].join('\n');
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderHtml({ heading, links }: Section): string {
  const items = links.map(
    ({ text, href }) => `<li><a href="${escapeHtml(href)}">${escapeHtml(text)}</a></li>`,
  );
  return `<p><b>${escapeHtml(heading)}</b></p><ul>${items.join('')}</ul>`;
}

/** Returns undefined when there is nothing to say. */
export function buildMorningMail(
  summary: MorningSummary,
  { name, currency }: Organization,
  publicUrl: string,
): Omit<Mail, 'to'> | undefined {
  const totalLinks = listTotalLinks(summary, currency);
  const attentionLinks = listAttentionLinks(summary, currency);
  if (totalLinks.length + attentionLinks.length === 0) return undefined;
  const sections = [
    { heading: 'Money to collect', links: totalLinks },
    { heading: 'Needs attention', links: attentionLinks },
    {
      heading: `You get this as a manager of ${toSingleLine(name)}.`,
      links: [{ text: 'Turn it off in Settings', href: '/settings' }],
    },
  ]
    .filter(({ links }) => links.length > 0)
    .map(({ heading, links }) => ({
      heading,
      links: links.map(({ text, href }) => ({
        text: toSingleLine(text),
        href: new URL(href, publicUrl).href,
      })),
    }));
  return {
    subject:
      totalLinks.map(({ text }) => text).join('. ') ||
      `${formatCount(summary.attentionEntries.length, 'thing needs', 'things need')} your attention`,
    text: sections.map(renderText).join('\n\n'),
    html: sections.map(renderHtml).join('\n'),
  };
}
