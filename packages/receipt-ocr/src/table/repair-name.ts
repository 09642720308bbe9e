import { repairLetters } from '../parsing/item-text';

/** Applied in order. Sizes decide which part is meant, so a letter and a digit that look alike are told apart. */
const REPAIRS: [pattern: RegExp, replacement: string][] = [
  // "7/8 0D", "W/0", "N0."
  [/(?<![\w./-])0(?=[A-Z](?![\w.]))|(?<=\b[A-Z]{1,2}\/|\b[CKNT])0\b/g, 'O'],
  // "1O0", "2OA", "R41OA", "O.50", but not "8OZ" or "7/8OD".
  [/(?<=\d)O(?=\d|[AV]?\b)|(?<![\w/])O(?=\.\d)/g, '0'],
  // "I/2", "l-1/4"
  [/(?<![\w/])[Il|](?=\/\d|[ -]\d\/\d)/g, '1'],
  // "Ba11", "Fu11"
  [/(?<=[A-Za-z][aeiou])11(?!\d)/g, 'll'],
  // "E1bow", "P1ug"
  [/(?<=\b[A-Z])1(?=[a-z]{2})/g, 'l'],
  // The narrow space in "1 1/2" is often lost.
  [/(?<![\d/.])([1-9])(1\/[248]|3\/[48]|[57]\/8)(?!\d)/g, '$1 $2'],
];

/** Repairs OCR's usual mistakes in the name of a part. */
export function repairName(text: string): string {
  return REPAIRS.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    repairLetters(text),
  );
}
