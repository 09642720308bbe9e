/** Returns the existing spelling of `typedCode`, so that "a1" does not create a second shelf beside "A1". */
export function resolveShelfCode(typedCode: string, locationBins: readonly { code: string }[]): string {
  const code = typedCode.trim();
  if (locationBins.some((bin) => bin.code === code)) return code;
  return locationBins.find((bin) => bin.code.toLowerCase() === code.toLowerCase())?.code ?? code;
}
