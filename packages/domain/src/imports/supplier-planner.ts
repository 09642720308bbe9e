import { normalizeEmail, validateEmail } from '../accounts/credentials';
import { findProductSupplier } from '../orders/product-suppliers';
import { formatCount, joinDetails } from '../primitives/text';
import type { Supplier } from '../rows/purchasing';
import type { ImportRecord } from '../wire/import-fields';
import { buildMatchKey } from './cells';
import { deriveImportedId, describeChange, type PlanningContext } from './plan';
import { isResavedAs, isSameText, TextIndex } from './resaved-text';

const MAX_LISTED_SUPPLIERS = 10;

type KnownSupplier = Pick<Supplier, 'id' | 'name' | 'email' | 'archived'>;

/** Plans where a part is bought, and creates the suppliers that do not exist. It never edits a supplier. */
export class SupplierPlanner {
  private readonly suppliersById: Map<string, KnownSupplier>;
  private readonly suppliersByName: TextIndex<KnownSupplier>;
  private readonly newSuppliers: KnownSupplier[] = [];

  constructor(private readonly context: PlanningContext) {
    const { suppliers, undoneIds } = context.existingData;
    const keptSuppliers = suppliers.filter(({ id }) => !undoneIds.has(id));
    this.suppliersById = new Map(keptSuppliers.map((supplier) => [supplier.id, supplier]));
    this.suppliersByName = new TextIndex<KnownSupplier>((supplier) => supplier.name, keptSuppliers);
  }

  /** Adds to the plan what `record` changes about buying the product. Returns its description, or '' for no change. */
  planProductSupplier(record: ImportRecord, productId: string): string {
    const { plan, existingData } = this.context;
    if ((record.supplier ?? record.supplier_part_number ?? record.pack_size) === undefined) return '';
    const savedRow = findProductSupplier(existingData.productSupplierRows, productId);
    const savedSupplier = this.suppliersById.get(savedRow?.supplier_id ?? '');
    const supplier =
      record.supplier === undefined
        ? savedSupplier
        : this.getOrPlanSupplier(record, record.supplier, savedSupplier);
    // One supplier's number and pack say nothing about another's.
    const keptRow = supplier === savedSupplier ? savedRow : undefined;
    const keptNumber = keptRow?.part_number ?? null;
    const { supplier_part_number: fileNumber, pack_size = keptRow?.pack_size ?? null } = record;
    const part_number =
      fileNumber === undefined || isResavedAs(keptNumber ?? '', fileNumber) ? keptNumber : fileNumber;
    const description = joinDetails(
      supplier !== savedSupplier && describeChange('Supplier', savedSupplier?.name, supplier?.name),
      part_number !== (savedRow?.part_number ?? null) &&
        describeChange('Their number', savedRow?.part_number, part_number),
      pack_size !== (savedRow?.pack_size ?? null) && describeChange('Pack', savedRow?.pack_size, pack_size),
    );
    if (description === '') return '';
    if (supplier?.archived) {
      plan.addRowWarning(
        record,
        `${supplier.name} is archived, so the supplier, its number and the pack are left out`,
      );
      return '';
    }
    plan.addCommand(record, {
      kind: 'set_product_suppliers',
      supplier_id: supplier?.id ?? null,
      lines: [{ product_id: productId, part_number, pack_size }],
    });
    return description;
  }

  /** Whether `record` gives the product a supplier, number or pack that it does not have. */
  differsFromCatalog(
    { supplier, supplier_part_number, pack_size }: ImportRecord,
    productId: string,
  ): boolean {
    if ((supplier ?? supplier_part_number ?? pack_size) === undefined) return false;
    const savedRow = findProductSupplier(this.context.existingData.productSupplierRows, productId);
    const savedSupplier = this.suppliersById.get(savedRow?.supplier_id ?? '');
    return [
      [supplier, savedSupplier?.name],
      [supplier_part_number, savedRow?.part_number],
      [pack_size, savedRow?.pack_size],
    ].some(
      ([value, savedValue]) => value !== undefined && !isSameText(String(value), String(savedValue ?? '')),
    );
  }

  /** Call it once every record is planned. */
  addFileWarning(): void {
    const names = this.newSuppliers.filter(({ email }) => email === '').map(({ name }) => name);
    if (names.length === 0) return;
    const nameList =
      names.slice(0, MAX_LISTED_SUPPLIERS).join(', ') +
      (names.length > MAX_LISTED_SUPPLIERS ? ' and more' : '');
    this.context.plan.fileWarnings.add({
      title: `${formatCount(names.length, 'new supplier has', 'new suppliers have')} no email address`,
      message: `${nameList}. Add the address under Suppliers before you send an order.`,
    });
  }

  private getOrPlanSupplier(
    record: ImportRecord,
    name: string,
    savedSupplier: KnownSupplier | undefined,
  ): KnownSupplier {
    const matches = this.suppliersByName.findItems(name);
    const supplier =
      matches.find((match) => match === savedSupplier) ??
      matches.find(({ archived }) => !archived) ??
      matches[0] ??
      this.planSupplier(record, name);
    if (record.supplier_email !== undefined && normalizeEmail(record.supplier_email) !== supplier.email)
      this.context.plan.addRowWarning(
        record,
        `The email address of ${supplier.name} is not saved. Set it under Suppliers.`,
      );
    return supplier;
  }

  private planSupplier(record: ImportRecord, name: string): KnownSupplier {
    const { plan, existingData } = this.context;
    const { supplier_email = '' } = record;
    const email = validateEmail(supplier_email) ? undefined : normalizeEmail(supplier_email);
    const id = deriveImportedId('suppliers', buildMatchKey(name), this.suppliersById);
    if (existingData.undoneIds.has(id))
      plan.addCommand(record, { kind: 'update_supplier', supplier_id: id, name, email, archived: false });
    else plan.addCommand(record, { kind: 'create_supplier', supplier_id: id, name, email });
    const supplier = { id, name, email: email ?? '', archived: false };
    this.suppliersById.set(id, supplier);
    this.suppliersByName.addItem(supplier);
    this.newSuppliers.push(supplier);
    return supplier;
  }
}
