// At desk size, a browser has an input instead. It has its own version of this file.
export { QuantityButton as QuantityControl } from './quantity-button';
