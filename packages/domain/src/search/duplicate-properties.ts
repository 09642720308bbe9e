import type { Property } from '../rows/catalog';
import { getHouseNumber, isSameDwelling, type AddressFields } from './addresses';
import { createTextMatcher, findDuplicates, normalizeAddress, type Duplicate } from './duplicates';

/** Returns a predicate for the properties at the dwelling of `form`. Parsing an address is slow, so it first compares house numbers. */
function createDwellingMatcher(form: AddressFields): (property: AddressFields) => boolean {
  const houseNumber = getHouseNumber(form);
  if (houseNumber === '') return () => false;
  const houseNumberPattern = new RegExp(`\\b${houseNumber}(?!\\d)`);
  return (property) =>
    houseNumberPattern.test(property.address_text || property.label) && isSameDwelling(form, property);
}

/** Many buildings have a "Unit 1", so a label counts only where the addresses agree or one of them is blank. */
export function findDuplicateProperties(
  properties: readonly Property[],
  form: AddressFields,
): Duplicate<Property>[] {
  const matchesLabel = createTextMatcher(form.label, normalizeAddress);
  const matchesAddress = createTextMatcher(form.address_text, normalizeAddress);
  const matchesDwelling = createDwellingMatcher(form);
  const hasAddress = form.address_text.trim() !== '';
  return findDuplicates(properties, (property) => {
    if (matchesLabel(property.label)) {
      if (matchesAddress(property.address_text)) return 'label and address';
      if (!hasAddress || property.address_text === '') return 'label';
    }
    // An address that was typed into the picker's search becomes the new property's label.
    const isLabelItsAddress = !hasAddress && matchesLabel(property.address_text);
    return isLabelItsAddress || matchesDwelling(property) ? 'address' : undefined;
  });
}
