import { randomUUID } from 'node:crypto';
import { MANAGERS, MEMBERS } from '../support/callers';

const BARCODE = '036000291452';

export const commands = {
  create_product: {
    allowed: MEMBERS,
    isolated: ['otherOrganization'],
    build: () => ({
      product_id: randomUUID(),
      name: 'Hose bib',
      barcode: BARCODE,
      unit: 'each',
      unit_cost: 9,
      off_catalog: true,
    }),
  },
  update_product: {
    allowed: MANAGERS,
    build: ({ bin }) => ({ product_id: bin.product_id, name: 'Tee', sku: 'TEE-1', unit_cost: 3 }),
  },
  change_unit: {
    allowed: MANAGERS,
    build: ({ bin }) => ({
      product_id: bin.product_id,
      unit: 'ft',
      conversion: { qty: 1, replacement_qty: 10 },
    }),
  },
  archive_product: {
    allowed: MANAGERS,
    build: async (company) => ({ product_id: await company.createProduct(), archived: true }),
  },
  merge_products: {
    allowed: MANAGERS,
    build: async (company) => ({
      duplicate_product_id: company.bin.product_id,
      product_id: await company.createProduct(),
    }),
  },
  link_barcode: {
    allowed: MEMBERS,
    build: ({ bin }) => ({ product_id: bin.product_id, barcode: BARCODE, pack_quantity: 10 }),
  },
  unlink_barcode: {
    allowed: MANAGERS,
    build: async (company) => ({
      product_id: await company.createProduct({ barcode: BARCODE }),
      barcode: BARCODE,
    }),
  },
  create_property: {
    allowed: MEMBERS,
    isolated: ['otherOrganization'],
    build: () => ({ property_id: randomUUID(), label: 'Unit 7', address_text: '9 Birch Lane' }),
  },
  update_property: {
    allowed: MANAGERS,
    build: async (company) => ({
      property_id: await company.createProperty('Secret house'),
      label: 'Unit 8',
    }),
  },
  merge_properties: {
    allowed: MANAGERS,
    build: async (company) => ({
      duplicate_property_id: await company.createProperty('Secret house'),
      property_id: await company.createProperty('Secret home'),
    }),
  },
};
