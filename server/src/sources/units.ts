type Converter = (value: number) => number;

const FEET_PER_METER = 1 / 0.3048;
const METERS_PER_MILE = 1609.344;
const CUBIC_FEET_PER_ACRE_FOOT = 43_560;

function scaleBy(factor: number): Converter {
  return (value) => value * factor;
}

/** Converters by target unit, then by the unit that an agency declares. */
const CONVERTERS = {
  ft: new Map([
    ["ft", scaleBy(1)],
    ["m", scaleBy(FEET_PER_METER)],
  ]),
  acreFt: new Map([
    ["ac-ft", scaleBy(1)],
    ["kaf", scaleBy(1000)],
    ["m3", scaleBy(FEET_PER_METER ** 3 / CUBIC_FEET_PER_ACRE_FOOT)],
  ]),
  cfs: new Map([
    ["cfs", scaleBy(1)],
    ["ft^3/s", scaleBy(1)],
    ["kcfs", scaleBy(1000)],
    ["cms", scaleBy(FEET_PER_METER ** 3)],
  ]),
  mph: new Map([
    ["km_h-1", scaleBy(1000 / METERS_PER_MILE)],
    ["m_s-1", scaleBy(3600 / METERS_PER_MILE)],
    ["kt", scaleBy(1852 / METERS_PER_MILE)],
  ]),
  degF: new Map<string, Converter>([
    ["F", scaleBy(1)],
    ["degF", scaleBy(1)],
    ["C", convertCelsius],
    ["degC", convertCelsius],
  ]),
  degrees: new Map([["degree_(angle)", scaleBy(1)]]),
  percent: new Map([["percent", scaleBy(1)]]),
};

export type TargetUnit = keyof typeof CONVERTERS;

function convertCelsius(celsius: number): number {
  return celsius * 1.8 + 32;
}

/** Returns undefined for an unknown unit. NWS namespaces such as `wmoUnit:` are ignored. */
export function findConverter(declaredUnit: string, targetUnit: TargetUnit): Converter | undefined {
  return CONVERTERS[targetUnit].get(declaredUnit.replace(/^\w+:/, ""));
}

export function convertUnit(value: number, declaredUnit: string, targetUnit: TargetUnit): number {
  const convert = findConverter(declaredUnit, targetUnit);
  if (!convert) throw new Error(`Cannot convert unit "${declaredUnit}" to ${targetUnit}`);
  return convert(value);
}
