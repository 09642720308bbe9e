import { readFileSync } from 'node:fs';

const GUIDE = readFileSync(new URL('../../../docs/operating.md', import.meta.url), 'utf8');

/** Returns the first `language` code block under `heading` in docs/operating.md. */
export function readCodeBlock(heading, language) {
  const section = GUIDE.split(/^## /m).find((text) => text.startsWith(`${heading}\n`));
  const code = section?.match(new RegExp(`\`\`\`${language}\n(.+?)\`\`\``, 's'))?.[1];
  if (!code) throw new Error(`docs/operating.md has no ${language} block under "${heading}"`);
  return code;
}
