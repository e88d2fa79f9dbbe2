import { Resvg } from "@resvg/resvg-js";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";

// Renders every icon and the splash image from the layers of one SVG.
const SOURCE_PATH = "assets/icon.svg";
const OUTPUT_DIRECTORY = "assets/icons";

// A launcher shows the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_VIEW_BOX = "-256 -256 1536 1536";

type Icon = { layerIds: string[]; viewBox?: string; sizePx?: number; isCircular?: boolean };

const ICONS: Record<string, Icon> = {
  "app-production": { layerIds: ["sky", "foreground"] },
  "app-development": { layerIds: ["sky", "foreground", "development-badge"] },
  "adaptive-background": { layerIds: ["sky"], viewBox: ADAPTIVE_VIEW_BOX },
  "adaptive-foreground-production": { layerIds: ["foreground"], viewBox: ADAPTIVE_VIEW_BOX },
  "adaptive-foreground-development": {
    layerIds: ["foreground", "development-badge"],
    viewBox: ADAPTIVE_VIEW_BOX,
  },
  "adaptive-monochrome": { layerIds: ["monochrome"], viewBox: "-448 -420 1920 1920" },
  notification: { layerIds: ["monochrome"], viewBox: "72 88 880 880", sizePx: 96 },
  splash: { layerIds: ["sky", "foreground"], isCircular: true },
};

const sourceElements = readFileSync(SOURCE_PATH, "utf8").replace(/<\/?svg[^>]*>/g, "");

function composeSvg({ layerIds, viewBox = "0 0 1024 1024", isCircular }: Icon): string {
  const layers = layerIds.map((id) => `<use href="#${id}" />`).join("");
  const circularLayers = `
    <clipPath id="circle"><circle cx="512" cy="512" r="498" /></clipPath>
    <g clip-path="url(#circle)">${layers}</g>
    <circle cx="512" cy="512" r="498" fill="none" stroke="#FFFFFF" stroke-width="24" />`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
    <defs>${sourceElements}</defs>${isCircular ? circularLayers : layers}
  </svg>`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, icon] of Object.entries(ICONS)) {
  const renderer = new Resvg(composeSvg(icon), {
    fitTo: { mode: "width", value: icon.sizePx ?? 1024 },
    font: { loadSystemFonts: false },
  });
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, renderer.render().asPng());
}
