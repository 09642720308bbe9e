import type { ImportField } from '../wire/import-fields';

/**
 * The headers of each field, best first, as people write them and as accounting, inventory and field service
 * tools export them. Case, accents, spaces and punctuation are ignored, and "#", "no" and "nr" read as "number".
 */
export const HEADER_NAMES: Record<ImportField, string> = {
  sku: `sku, item sku, product sku, variant sku, sku code, sku number, stock keeping unit, item code, product code,
    part number, item number, stock code, stock number, part code, product number, internal reference, default code,
    internal part number, ipn, material code, material number, article number, article code, catalog number,
    catalogue number, cat number, order code, code, artikelnummer, artikel number, art number, codigo,
    codigo articulo, cod articulo, cod art, codigo producto, codigo produto, cod, referencia, code article, codice,
    codice articolo, artikelcode, reference, ref, item id, part id, product id, id product, inventory id`,
  name: `item name, product name, part name, name, entry name, product service name, product service full name,
    product service, material name, display name, product title, title, item, product, part, material, article,
    item description, product description, part description, material description, short description, description,
    desc, item desc, purchase description, purchases description, sales description, bezeichnung,
    artikelbezeichnung, artikelname, produktname, artikel, beschreibung, nombre, nombre producto, producto, articulo,
    descripcion, descripcion articulo, desc art, nome, nome produto, produto, descricao, nom, designation, libelle,
    produit, descrizione, naam, omschrijving`,
  barcode: `barcode, upc, ean, gtin, upc code, ean code, ean 13, upc a, upc ean, ean upc, gtin 13, gtin 14,
    barcode qr 1 data, codigo barras, cod barras, code barres, code barre, strichcode, codice a barre`,
  unit: `price uom, pricing uom, cost uom, unit, uom, unit measure, u m, base unit, stock unit, stock uom, base uom,
    base unit measure, uom id, unit measurement, usage unit, part unit, unit name, unit type, units, sold by, per,
    einheit, mengeneinheit, unidad, unidad medida, unidade, un, unite, unita, eenheid, purchase uom, purchase unit,
    order uom, order unit`,
  unit_cost: `unit cost, cost, cost price, our cost, cost each, cost per unit, cost per item, item cost, part cost,
    purchase price, purchase cost, purchase unit price, purchases unit price, purchase rate, buy price, buying price,
    standard cost, standard price, default unit cost, net cost, your cost, last cost, average cost, avg cost,
    supplier price, vendor price, supply price, valuation rate, einkaufspreis, ek preis, ek, costo, coste,
    precio costo, precio coste, precio compra, costo unitario, custo, preco custo, preco compra, prix achat, cout,
    prezzo acquisto, inkoopprijs`,
  // Only the export's own header. In a supplier's list, "Sales price" is what the organization pays.
  sell_price: 'sell price',
  cost_date: `date of cost, cost date, price date, effective date, purchase date, date purchased, last purchase date,
    invoice date, bill date, order date, po date, transaction date, txn date, received date, date received, date,
    datum, rechnungsdatum, fecha, data`,
  supplier: `supplier, vendor, supplier name, vendor name, preferred supplier, preferred vendor, primary supplier,
    primary vendor, default supplier, default vendor, last vendor, lieferant, proveedor, fornecedor, fournisseur,
    fornitore, leverancier`,
  supplier_email: 'supplier email, vendor email',
  supplier_part_number: `supplier part number, vendor part number, supplier item number, vendor item number,
    supplier sku, vendor sku, supplier product code, vendor product code, supplier item code, vendor item code,
    supplier part, vendor part`,
  pack_size: `pack size, pack quantity, pack qty, package size, package quantity, package qty, pkg qty, case pack,
    case quantity, case qty, units per pack, units per case, qty per pack, quantity per pack, verpackungseinheit, vpe`,
  off_catalog: 'off catalog',
  item_type: `part or service, type, item type, product type, detailed type, entry type, kind, category, tipo, typ, produktart`,
  location: `location, location name, van, truck, vehicle, van name, van number, truck name, truck number,
    stock location, inventory location, warehouse, warehouse name, storage location, site, primary folder, lager,
    lagerort, almacen, ubicacion, entrepot, magazzino`,
  location_kind: 'location type, location kind',
  shelf: `shelf, bin, shelf code, bin code, bin location, shelf location, bin number, shelf number, bin name,
    sublocation, slot, rack, subfolder level 1, lagerplatz, fach, estante, prateleira`,
  quantity: `quantity on hand, qty on hand, on hand, on hand qty, on hand quantity, qoh, stock on hand, quantity, qty,
    opening stock, opening quantity, opening qty, in stock, qty in stock, quantity in stock, stock, stock quantity,
    stock qty, stock level, current stock, current quantity, variant inventory qty, inventory quantity,
    qty available, quantity available, available, inventory, count, bestand, lagerbestand, menge, anzahl, cantidad,
    existencia, existencias, estoque, quantidade, qtd, qtde, quantite, qte, quantita, giacenza, voorraad, aantal`,
  min: `min, minimum, min level, minimum level, reorder point, reorder pt, reorder level, reorder at, min stock,
    minimum stock, min stock level, minimum stock level, min qty, minimum qty, min quantity, minimum quantity,
    min amount, low stock amount, low stock alert, low stock threshold, safety stock, mindestbestand, meldebestand,
    minimo, stock minimo, estoque minimo, stock minimum, stock min`,
  max: `max, maximum, max level, maximum level, max stock, maximum stock, max stock level, maximum stock level,
    max qty, maximum qty, max quantity, maximum quantity, order up to, par, par level, hochstbestand, maximo,
    stock maximo, estoque maximo, stock maximum, stock max`,
  label: `label, property label, property name, property, site name, job site, site, location name, name,
    display name, customer name, customer full name, customer, client name, client, full name, company name, company,
    unit, location, nombre, nome, nom`,
  address: `address, address text, property address, service address, site address, location address, full address,
    street address, address 1, address line 1, street, street 1, service street 1, shipping address,
    service street, job address, shipping street, billing address, billing street, adresse, direccion, endereco`,
  address_line_2:
    'address line 2, address 2, street 2, service street 2, apt, apartment, suite, unit, unit number',
  city: 'city, town, suburb, service city, shipping city, billing city, ort, ciudad, cidade, ville',
  region: `state, province, state province, region, service state, service province, shipping state, billing state,
    county`,
  postal_code: `postal code, zip, service zip, zip code, postcode, zip postal code, service zip code, service postal code,
    shipping zip, billing zip, plz, codigo postal, cep, code postal`,
  job_number: `job number, job id, work order number, work order, wo number, ticket number, call number, job, ticket,
    number`,
  customer: `customer name, client name, customer, client, customer full name, display name, name, company name,
    company, location name`,
  job_date: `scheduled date, job scheduled start date, scheduled start date, scheduled start, visit date,
    appointment date, job date, start date, service date, scheduled, date`,
  technicians: `technicians, assigned technicians, assigned to, assigned employees, assigned techs, techs, tech,
    technician, primary technician, team members, employees, employee, assigned`,
  job_status: 'job status, visit status, status',
};

/** Headers that are a SKU when their column holds codes, and a name otherwise. */
export const SKU_OR_NAME_PATTERN = /^(item|product|part|material|article|artikel|articulo)$/;

export const FALLBACK_SKU_PATTERN =
  /^((supplier|vendor|manufacturer|mfr|mfg) ((part|item) number|sku)|mpn|model( number)?|s?id)$/;

/** Fallbacks for headers that are not listed, matched against their normalized words. */
export const HEADER_PATTERNS: Partial<Record<ImportField, RegExp>> = {
  sku: /^(?!.*\b(parent|supplier|vendor)\b).*\bsku\b/,
  name: /\b(item|product|part) (name|description)\b/,
  barcode: /^(?!.*\b(type|format|symbology)\b).*\b(bar ?code|upc|ean|gtin)\b/,
  unit_cost:
    /^((unit|item|material|vendor|supplier|dealer|contractor|landed|current|new|latest|last|average|avg|std|net|purchase) )+cost( price| each| ea)?$/,
  quantity: /^(?!.*\b(value|cost|date|days)\b).*\bon hand\b/,
};

export const PRICE_PATTERN =
  /(price|preis|prijs)\b|\b(precio|preco|prix|prezzo|msrp|rrp|pvp|uvp|retail|venda|venta)\b|^(rate|list|net)$/;

export const SELLING_PRICE_PATTERN =
  /\b(sales?|sell|selling|list|retail|customer|msrp|rrp|pvp|uvp|vk|verkaufspreis|venda|venta|vente)\b/;

/** Values of a type column that mark a row as something other than a part. */
export const NON_PART_TYPE_PATTERN =
  /^(services?|labou?r|other charge|fee|discount|subtotal|payment|category|folder|(sales )?tax( item| group)?|dienstleistung|servicios?|servi[cç]os?|servizio)$/i;
