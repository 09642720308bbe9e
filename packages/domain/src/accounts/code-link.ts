export interface MailedCode {
  email: string;
  code: string;
}

export type CodePagePath = '/accept-invitation' | '/reset-password';

export function buildCodeFragment({ email, code }: MailedCode): string {
  return `#${encodeURIComponent(email)}:${code}`;
}

/** Puts the code in the URL fragment, which browsers send to no server, so that no request log holds it. */
export function buildCodeLink(publicUrl: string, path: CodePagePath, mailedCode: MailedCode): string {
  return new URL(path + buildCodeFragment(mailedCode), publicUrl).href;
}

/** Parses the percent-decoded `fragment` of a link. A missing part is the empty string. */
export function parseCodeFragment(fragment: string): MailedCode {
  const [email = '', code = ''] = fragment.split(':');
  return { email, code };
}
