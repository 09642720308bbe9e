// Compiled with the app. It fails if a setting or a library's types declare what Hermes does not have.
export type MissingFromHermes = [
  // @ts-expect-error ES2023
  string[]['toSorted'],
  // @ts-expect-error ES2024
  typeof Object.groupBy,
  // @ts-expect-error ES2024
  typeof Map.groupBy,
  // @ts-expect-error ES2025
  Set<string>['union'],
  // @ts-expect-error ES2025
  ReturnType<Set<string>['values']>['toArray'],
];
