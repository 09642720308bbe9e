import { createProduct } from './create-product';
import { createProperty } from './create-property';

export const catalogCommands = { create_product: createProduct, create_property: createProperty };
