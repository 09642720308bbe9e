import { calculateCheckDigit } from '@fti/domain/codes/barcode';
import { deriveId } from '@fti/domain/primitives/ids';

export type Trade = 'plumbing' | 'hvac' | 'electrical';

export interface DemoProduct {
  product_id: string;
  sku: string;
  name: string;
  barcode: string;
  unit: string;
  unit_cost: number;
  trade: Trade;
  /** Variants of one family share a shelf. */
  familyIndex: number;
}

/** `#` in the name stands for each variant. Later variants cost more. */
type Family = [skuPrefix: string, name: string, variants: string[], baseCost: number, unit?: string];

const SUPPLY_SIZES = ['1/2 in.', '3/4 in.', '1 in.'];
const COPPER_SIZES = [...SUPPLY_SIZES, '1-1/4 in.', '1-1/2 in.'];
const DRAIN_SIZES = ['1-1/2 in.', '2 in.', '3 in.', '4 in.'];

const FAMILIES: Record<Trade, Family[]> = {
  plumbing: [
    ['PEX-EL', '# PEX brass 90° elbow', SUPPLY_SIZES, 1.65],
    ['PEX-TE', '# PEX brass tee', SUPPLY_SIZES, 2.1],
    ['PEX-CP', '# PEX brass coupling', SUPPLY_SIZES, 1.15],
    ['PEX-MA', '# PEX x MIP adapter', SUPPLY_SIZES, 2.6],
    ['PEX-FA', '# PEX x FIP adapter', SUPPLY_SIZES, 2.95],
    ['PEX-RG', '# PEX copper crimp ring', SUPPLY_SIZES, 0.24],
    ['PEX-TB', '# PEX-B tubing, white', SUPPLY_SIZES, 0.42, 'ft'],
    ['CU-EL', '# copper 90° elbow', COPPER_SIZES, 1.05],
    ['CU-45', '# copper 45° elbow', COPPER_SIZES, 1.6],
    ['CU-TE', '# copper tee', COPPER_SIZES, 1.85],
    ['CU-CP', '# copper coupling with stop', COPPER_SIZES, 0.82],
    ['CU-MA', '# copper male adapter', COPPER_SIZES, 2.3],
    ['CU-CA', '# copper cap', COPPER_SIZES, 0.78],
    ['CU-PR', '# copper press coupling', COPPER_SIZES, 3.9],
    ['PF-CP', '# push-fit coupling', SUPPLY_SIZES, 7.45],
    ['PF-EL', '# push-fit elbow', SUPPLY_SIZES, 8.3],
    ['PVC-EL', '# PVC DWV 90° elbow', DRAIN_SIZES, 2.45],
    ['PVC-CP', '# PVC DWV coupling', DRAIN_SIZES, 1.3],
    ['PVC-WY', '# PVC DWV wye', DRAIN_SIZES, 5.2],
    ['PVC-ST', '# PVC sanitary tee', DRAIN_SIZES, 4.35],
    ['PVC-CO', '# PVC cleanout with plug', DRAIN_SIZES, 4.9],
    ['DR-NH', '# no-hub coupling', DRAIN_SIZES, 5.6],
    ['DR-PT', '# P-trap, white', ['1-1/4 in.', '1-1/2 in.'], 3.85],
    ['VL-BL', '# full-port ball valve', COPPER_SIZES, 10.8],
    ['VL-PR', '# pressure reducing valve', ['3/4 in.', '1 in.'], 78],
    ['VL-AS', '1/2 x 3/8 in. quarter-turn # stop', ['angle', 'straight'], 8.15],
    ['VL-HB', '# frost-free hose bibb', ['8 in.', '10 in.', '12 in.'], 27.5],
    ['SL-FC', '# braided faucet supply line', ['12 in.', '16 in.', '20 in.', '30 in.'], 5.4],
    ['SL-TL', '# braided toilet supply line', ['9 in.', '12 in.', '20 in.'], 5.1],
    ['TL', 'Toilet #', ['wax ring', 'flapper, 2 in.', 'flapper, 3 in.', 'tank lever', 'fill valve'], 4.2],
    ['WH', 'Water heater #', ['element, 4500 W', 'thermocouple', 'T&P relief valve', 'anode rod'], 13.9],
    ['GS-NP', '1/2 x # black iron nipple', ['2 in.', '3 in.', '4 in.', '6 in.'], 1.7],
    ['GS-CN', '# gas appliance connector', ['24 in.', '36 in.', '48 in.'], 18.4],
    ['GS-EL', '# black iron 90° elbow', SUPPLY_SIZES, 2.4],
    ['GS-VL', '# gas ball valve', SUPPLY_SIZES, 11.2],
    ['BR-NP', '3/4 x # brass nipple', ['2 in.', '3 in.', '4 in.', '6 in.'], 5.3],
    ['BR-UN', '# dielectric union', SUPPLY_SIZES, 7.9],
    ['CPVC-EL', '# CPVC 90° elbow', SUPPLY_SIZES, 0.66],
    ['CPVC-CP', '# CPVC coupling', SUPPLY_SIZES, 0.61],
    ['HG-ST', '# copper two-hole strap', COPPER_SIZES, 0.31],
    ['DR-FX', '# flexible rubber coupling', DRAIN_SIZES, 5.9],
    ['WH-XT', '# thermal expansion tank', ['2 gal.', '4.5 gal.'], 44],
  ],
  hvac: [
    [
      'CAP-D',
      '# MFD 440 V dual run capacitor',
      ['30/5', '35/5', '40/5', '45/5', '50/5', '55/5', '60/5'],
      9.8,
    ],
    ['CAP-S', '# MFD 370 V run capacitor', ['5', '7.5', '10', '15', '20'], 3.9],
    ['CON-1', '# single-pole contactor, 24 V coil', ['25 A', '30 A', '40 A'], 9.2],
    ['CON-2', '# two-pole contactor, 24 V coil', ['30 A', '40 A'], 12.6],
    [
      'FLT-8',
      '# pleated filter, MERV 8',
      ['14x20x1', '16x20x1', '16x25x1', '20x20x1', '20x25x1', '20x25x4'],
      4.1,
    ],
    ['FLT-11', '# pleated filter, MERV 11', ['16x20x1', '16x25x1', '20x20x1', '20x25x1', '16x25x4'], 7.3],
    ['MTR-C', '# HP condenser fan motor, 1075 RPM', ['1/6', '1/4', '1/3'], 96],
    ['MTR-B', '# HP direct-drive blower motor', ['1/3', '1/2', '3/4'], 118],
    ['IGN', 'Furnace #', ['flame sensor', 'limit switch', 'rollout switch', 'hot surface igniter'], 11.4],
    ['PSW', '# in. WC pressure switch', ['0.40', '0.60', '0.90', '1.20'], 19.5],
    ['TST', '# thermostat', ['Non-programmable', 'Programmable', 'Heat pump', 'Wi-Fi'], 42],
    ['DRY', '# liquid line filter drier', ['1/4 in.', '3/8 in.', '1/2 in.'], 14.2],
    ['ACR-EL', '# ACR long-radius elbow', ['3/8 in.', '5/8 in.', '3/4 in.', '7/8 in.'], 2.9],
    ['INS', '# pipe insulation, 6 ft', ['5/8 in.', '3/4 in.', '7/8 in.'], 4.6],
    ['BLT', '# V-belt', ['A36', 'A40', 'A44', 'A48', 'B52'], 7.8],
    ['DCT-EL', '# adjustable duct elbow', ['4 in.', '6 in.', '8 in.', '10 in.'], 5.3],
    ['DCT-CL', '# duct start collar', ['4 in.', '6 in.', '8 in.', '10 in.'], 3.7],
    ['CND', 'Condensate #', ['trap', 'float switch', 'neutralizer', 'pump, 120 V'], 16],
    ['XFR', '# 24 V control transformer', ['40 VA', '75 VA'], 15.5],
    ['TW', '# thermostat wire', ['18/2', '18/5', '18/8'], 0.19, 'ft'],
    ['ACR-CP', '# ACR coupling', ['3/8 in.', '5/8 in.', '3/4 in.', '7/8 in.'], 1.2],
    ['HSK', 'Hard start kit, #', ['1 to 3 ton', '3.5 to 5 ton'], 24],
    ['RLY', '# relay, 24 V coil', ['Fan', 'Time-delay', 'Heat sequencer'], 8.7],
    ['REG', '# floor register, white', ['2x12', '4x10', '4x12'], 7.1],
  ],
  electrical: [
    ['BRK-1', '# single-pole breaker', ['15 A', '20 A', '30 A'], 6.9],
    ['BRK-2', '# two-pole breaker', ['20 A', '30 A', '40 A', '50 A', '60 A'], 15.2],
    ['FUS', '# time-delay cartridge fuse', ['20 A', '30 A', '40 A', '60 A'], 4.8],
    ['FUS-B', '# blade fuse', ['3 A', '5 A'], 0.45],
    ['NM', '# NM-B cable', ['14/2', '12/2', '12/3', '10/2', '10/3'], 0.48, 'ft'],
    ['THN', '12 AWG THHN wire, #', ['black', 'white', 'green'], 0.21, 'ft'],
    ['WN', 'Wire connector, #', ['orange', 'yellow', 'red', 'blue'], 0.09],
    ['REC', '# duplex receptacle, white', ['15 A', '20 A'], 1.9],
    ['GFI', '# GFCI receptacle, white', ['15 A', '20 A'], 16.4],
    ['SW', '# toggle switch', ['Single-pole', 'Three-way'], 1.6],
    ['EMT-CN', '# EMT set-screw connector', SUPPLY_SIZES, 0.62],
    ['EMT-ST', '# EMT one-hole strap', SUPPLY_SIZES, 0.22],
    ['LT-CN', '# liquid-tight connector', SUPPLY_SIZES, 2.4],
    ['WHP', '# x 6 ft A/C whip', ['1/2 in.', '3/4 in.'], 15.8],
    ['DSC', '# A/C disconnect', ['60 A non-fused', '30 A fused', '60 A fused'], 14.5],
    ['EMT-CP', '# EMT set-screw coupling', SUPPLY_SIZES, 0.68],
    ['WP', '# wall plate, white', ['Duplex', 'Toggle', 'Decorator', 'Blank'], 0.62],
    ['BOX', '# box', ['Single-gang old-work', '4 in. square', 'Weatherproof'], 2.2],
  ],
};

/** Returns a valid UPC-A in number system 4, which is reserved for in-house use. */
function buildBarcode(serialNumber: number): string {
  const digits = `48207${String(serialNumber).padStart(6, '0')}`;
  return `${digits}${calculateCheckDigit(digits)}`;
}

export const DEMO_PRODUCTS: DemoProduct[] = Object.entries(FAMILIES)
  .flatMap(([trade, families]) => families.map((family) => ({ trade: trade as Trade, family })))
  .flatMap(({ trade, family: [skuPrefix, name, variants, baseCost, unit = 'each'] }, familyIndex) =>
    variants.map((variant, variantIndex) => ({
      product_id: deriveId('demo-product', skuPrefix, variant),
      sku: `${skuPrefix}-${(variantIndex + 1) * 10}`,
      name: name.replace('#', variant),
      barcode: buildBarcode((familyIndex + 1) * 100 + variantIndex),
      unit,
      unit_cost: Math.round(baseCost * (1 + 0.35 * variantIndex) * 100) / 100,
      trade,
      familyIndex,
    })),
  );

/** The README's walkthrough issues this part, so the demo's history leaves its stock unchanged. */
export const WALKTHROUGH_SKU = 'PEX-EL-10';
