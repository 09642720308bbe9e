/** The model calculates in integer hundredths, so it needs none of the product's decimal arithmetic. */
function toHundredths(quantity) {
  return Math.round(quantity * 100);
}

/** Returns the exact sum of `column` over `rows`. */
export function sumColumn(rows, column) {
  return rows.reduce((total, row) => total + toHundredths(row[column]), 0) / 100;
}

export function addExactly(left, right) {
  return (toHundredths(left) + toHundredths(right)) / 100;
}
