/**
 * Compares class names. Under tsx the app loads as CommonJS with its own copies of the error classes, so
 * `instanceof` is false for the classes that an ES module imports.
 */
export function hasErrorClass(error, className) {
  return error.constructor.name === className;
}
