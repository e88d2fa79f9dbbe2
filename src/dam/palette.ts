const DAY = {
  skyTop: "#BEE0F7",
  skyBottom: "#E6F4FC",
  cloud: "#FFFFFF",
  hills: "#B6D5C2",
  waterTop: "#1F7FC2",
  waterBottom: "#12458A",
  river: "#2A8FD0",
  ground: "#77684B",
  bedrock: "#5C5039",
  fillTop: "#DDD0B4",
  fillBottom: "#B8A782",
  core: "#A8976F",
  riprap: "#8A9097",
  grass: "#6BA56C",
  concrete: "#CDD3D8",
  concreteShade: "#A5AEB6",
  steel: "#56616B",
};

const DUSK: DamPalette = {
  skyTop: "#13284A",
  skyBottom: "#3A5580",
  cloud: "#4A6590",
  hills: "#25424F",
  waterTop: "#1F78B8",
  waterBottom: "#0D3470",
  river: "#2483C4",
  ground: "#4B4436",
  bedrock: "#363126",
  fillTop: "#A29880",
  fillBottom: "#7C7158",
  core: "#6B6048",
  riprap: "#626B76",
  grass: "#487A58",
  concrete: "#9DA8B3",
  concreteShade: "#75818D",
  steel: "#414D59",
};

export type DamPalette = typeof DAY;

/** Repeats the green channel of a "#RRGGBB" color, which approximates its luminance. */
function convertToGray(color: string): string {
  return `#${color.slice(3, 5).repeat(3)}`;
}

/** Without dam data, everything is gray but the lake, whose level has another source. */
export function getDamPalette(options: { isDarkMode: boolean; hasDamData: boolean }): DamPalette {
  const palette = options.isDarkMode ? DUSK : DAY;
  if (options.hasDamData) return palette;
  const grayEntries = Object.entries(palette).map(([name, color]) => [name, convertToGray(color)]);
  const { waterTop, waterBottom } = palette;
  return { ...(Object.fromEntries(grayEntries) as DamPalette), waterTop, waterBottom };
}
