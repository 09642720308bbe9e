import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import { buildApplyTemplate, buildSaveTemplate, createEmptyBins, saveTemplate } from '../support/templates';
import { createTestOrganization } from '../support/test-organization';

const SOURCE_BIN = { code: 'A1', quantity: 5, min_level: 3, max_level: 10 };

/** Saves a template of one `SOURCE_BIN`. */
async function createTemplate(organization) {
  const { product_id } = await organization.createBin(SOURCE_BIN);
  return { product_id, template: await saveTemplate(organization) };
}

function createTargetBin(organization, fields) {
  return organization.createBin({ location_id: organization.otherVanId, ...fields });
}

function applyToTarget(organization, template, fields) {
  return organization.manager.pushCommand(buildApplyTemplate(template, [organization.otherVanId], fields));
}

async function listTargetBins(organization) {
  const bins = await organization.findRows('bins', { location_id: organization.otherVanId, archived: false });
  return bins.toSorted((left, right) => left.code.localeCompare(right.code));
}

describe('saving', () => {
  test('copies shelves and levels, and no quantity', async ({ organization }) => {
    const { product_id, template } = await createTemplate(organization);
    expect(template.lines).toEqual([{ product_id, code: 'A1', min_level: 3, max_level: 10 }]);
  });

  test('leaves out archived bins', async ({ organization }) => {
    const bin = await organization.createBin({ quantity: 0 });
    await organization.manager.applyCommand({ kind: 'archive_bin', bin_id: bin.id, archived: true });
    expect((await createTemplate(organization)).template.lines).toHaveLength(1);
  });

  test('refuses a location without bins', async ({ organization }) => {
    const result = await organization.manager.pushCommand(buildSaveTemplate(organization.vanId));
    expect(result.reason).toBe('That location has no bins to copy');
  });

  test('refuses a location with too many bins', async ({ organization }) => {
    await createEmptyBins(organization, organization.vanId, 2001);
    const result = await organization.manager.pushCommand(buildSaveTemplate(organization.vanId));
    expect(result.reason).toBe('A template holds at most 2,000 bins');
  });

  test.for([
    [' ', 'Enter a name for the template'],
    [' PLUMBING van', 'Another template has that name'],
  ])('refuses the name "%s"', async ([name, expectedReason], { organization }) => {
    await createTemplate(organization);
    const result = await organization.manager.pushCommand(buildSaveTemplate(organization.vanId, { name }));
    expect(result.reason).toBe(expectedReason);
  });

  test('replaces the lines of an existing template', async ({ organization }) => {
    const { template } = await createTemplate(organization);
    await createTargetBin(organization, { code: 'Z9' });
    await saveTemplate(organization, { template_id: template.id, location_id: organization.otherVanId });
    expect(await organization.findRows('van_templates')).toMatchObject([{ lines: [{ code: 'Z9' }] }]);
  });
});

describe('applying', () => {
  test('adds a missing bin with no stock', async ({ organization }) => {
    const { product_id, template } = await createTemplate(organization);
    await applyToTarget(organization, template);
    expect(await listTargetBins(organization)).toMatchObject([{ ...SOURCE_BIN, product_id, quantity: 0 }]);
  });

  test("sets an existing bin's levels and keeps its quantity", async ({ organization }) => {
    const { product_id, template } = await createTemplate(organization);
    await createTargetBin(organization, {
      product_id,
      code: 'A1',
      quantity: 7,
      min_level: 20,
      max_level: 40,
    });
    await applyToTarget(organization, template);
    expect(await listTargetBins(organization)).toMatchObject([{ ...SOURCE_BIN, quantity: 7 }]);
  });

  test('leaves a part on the shelf where the location keeps it', async ({ organization }) => {
    const { product_id, template } = await createTemplate(organization);
    await createTargetBin(organization, { product_id, code: 'DOOR', quantity: 7 });
    await applyToTarget(organization, template);
    expect(await listTargetBins(organization)).toMatchObject([{ ...SOURCE_BIN, code: 'DOOR', quantity: 7 }]);
  });

  test('posts no movement', async ({ organization }) => {
    const { product_id, template } = await createTemplate(organization);
    await createTargetBin(organization, { product_id, code: 'DOOR' });
    const { client_id, status } = await applyToTarget(organization, template);
    expect([status, await organization.findRows('movements', { client_id })]).toEqual(['applied', []]);
  });

  test("moves a part to the template's shelf with its stock when asked", async ({ organization }) => {
    const { product_id, template } = await createTemplate(organization);
    await createTargetBin(organization, { product_id, code: 'DOOR', quantity: 7, min_level: 20 });
    await applyToTarget(organization, template, { moves_bins: true });
    expect(await listTargetBins(organization)).toMatchObject([{ ...SOURCE_BIN, quantity: 7 }]);
  });

  test('pairs a part that is on two shelves by shelf', async ({ organization }) => {
    const { product_id } = await organization.createBin({ code: 'A1', min_level: 1 });
    await organization.createBin({ product_id, code: 'B1', min_level: 2 });
    await createTargetBin(organization, { product_id, code: 'B1', quantity: 7 });
    await applyToTarget(organization, await saveTemplate(organization));
    expect(await listTargetBins(organization)).toMatchObject([
      { code: 'A1', min_level: 1, quantity: 0 },
      { code: 'B1', min_level: 2, quantity: 7 },
    ]);
  });

  test('keeps the bins that the template lacks', async ({ organization }) => {
    const { template } = await createTemplate(organization);
    const extraBin = await createTargetBin(organization, { min_level: 1 });
    await applyToTarget(organization, template);
    expect(await organization.getRow('bins', extraBin.id)).toEqual(extraBin);
  });

  test('restores an archived bin', async ({ organization }) => {
    const { product_id, template } = await createTemplate(organization);
    const { id } = await createTargetBin(organization, { product_id, code: 'A1', quantity: 0 });
    await organization.manager.applyCommand({ kind: 'archive_bin', bin_id: id, archived: true });
    await applyToTarget(organization, template);
    expect(await listTargetBins(organization)).toMatchObject([{ id, min_level: 3 }]);
  });

  test('writes no bin the second time', async ({ organization }) => {
    await organization.createBin({ code: 'B1' });
    const { product_id, template } = await createTemplate(organization);
    await createTargetBin(organization, { product_id, code: 'DOOR' });
    await applyToTarget(organization, template);
    const expectedBins = await listTargetBins(organization);
    await applyToTarget(organization, template);
    expect(await listTargetBins(organization)).toEqual(expectedBins);
  });

  test('skips a part that was archived since', async ({ organization }) => {
    const archivedId = (await organization.createBin({ quantity: 0 })).product_id;
    const { product_id, template } = await createTemplate(organization);
    await organization.manager.applyCommand({
      kind: 'archive_product',
      product_id: archivedId,
      archived: true,
    });
    await applyToTarget(organization, template);
    expect(await listTargetBins(organization)).toMatchObject([{ product_id }]);
  });

  test('gives two parts that were merged since one bin with the higher minimum', async ({ organization }) => {
    const duplicateBin = await organization.createBin({ code: 'A1', min_level: 8, max_level: 12 });
    const { product_id, template } = await createTemplate(organization);
    await organization.manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id: duplicateBin.product_id,
      product_id,
    });
    await applyToTarget(organization, template);
    expect(await listTargetBins(organization)).toMatchObject([{ product_id, min_level: 8, max_level: 12 }]);
  });

  test('refuses a template that was replaced after the preview', async ({ organization }) => {
    const { template } = await createTemplate(organization);
    await saveTemplate(organization, { template_id: template.id });
    expect(await applyToTarget(organization, template)).toMatchObject({
      status: 'rejected',
      code: 'conflict',
    });
  });

  test('refuses an archived location', async ({ organization }) => {
    const { template } = await createTemplate(organization);
    await organization.admin.applyCommand({ kind: 'archive_location', location_id: organization.otherVanId });
    expect((await applyToTarget(organization, template)).reason).toBe('Van 2 is archived');
  });

  test('refuses more locations than one short command can hold', async ({ organization }) => {
    const { manager, vanId, otherVanId, warehouseId } = organization;
    await createEmptyBins(organization, vanId, 200);
    const command = buildApplyTemplate(await saveTemplate(organization), [vanId, otherVanId, warehouseId]);
    expect((await manager.pushCommand(command)).reason).toBe(
      'Apply this template to at most 2 locations at a time',
    );
  });
});

describe('removing', () => {
  async function createRemovedTemplate(organization) {
    const { template } = await createTemplate(organization);
    await organization.manager.applyCommand({ kind: 'remove_template', template_id: template.id });
    return template;
  }

  test('stops the template from being applied', async ({ organization }) => {
    const template = await createRemovedTemplate(organization);
    expect((await applyToTarget(organization, template)).reason).toBe('That template has been removed');
  });

  test('frees its name', async ({ organization }) => {
    const { name } = await createRemovedTemplate(organization);
    expect(await saveTemplate(organization, { name })).toMatchObject({ name, status: 'active' });
  });
});

describe('access', () => {
  test('a technician cannot save, apply or remove a template', async ({ organization }) => {
    const { template } = await createTemplate(organization);
    const results = await organization.technician.pushCommands([
      buildSaveTemplate(organization.vanId, { name: 'Mine' }),
      buildApplyTemplate(template, [organization.vanId]),
      { kind: 'remove_template', template_id: template.id },
    ]);
    expect(results.map((result) => result.code)).toEqual(['forbidden', 'forbidden', 'forbidden']);
  });

  test('only managers pull templates', async ({ organization }) => {
    await createTemplate(organization);
    expect((await organization.manager.pullPage()).changes.van_templates).toHaveLength(1);
    expect((await organization.technician.pullPage()).changes.van_templates).toEqual([]);
  });

  test("another organization's template cannot be applied", async ({ server, organization }) => {
    const { template } = await createTemplate(await createTestOrganization(server));
    expect((await applyToTarget(organization, template)).code).toBe('not_found');
  });

  test('only an admin dismisses the setup checklist', async ({ organization }) => {
    const command = { kind: 'dismiss_setup_checklist' };
    expect((await organization.manager.pushCommand(command)).code).toBe('forbidden');
    expect((await organization.admin.pushCommand(command)).status).toBe('applied');
  });
});
