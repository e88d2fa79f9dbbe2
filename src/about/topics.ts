import { DEPTH_SOURCE } from "@/depth/metadata";
import type { IconTileProps } from "@/ui/IconTile";
import { SYMBOLS } from "@/ui/symbols";

export type Topic = { title: string; text: string; tile?: IconTileProps };

const DEPTH_EXPLANATIONS = {
  modeled:
    "Depth is modeled, not measured. The lakebed is estimated from the shoreline, the surrounding land and the lake’s surveyed volume, with no soundings. Never use it for navigation.",
  surveyed:
    "Depth is today’s level less the lakebed’s height in a past survey. The lakebed changes, so never use it for navigation.",
};

export const ESTIMATE_TOPICS: Topic[] = [
  {
    tile: { color: "green", symbol: { ios: "speedometer", android: "speed" } },
    title: "Scores",
    text: "Each activity starts at 100 and loses points for wind, waves, heat or cold, likely rain, flooding and darkness. The lake day score is their average. A severe weather warning takes every score to 0.",
  },
  {
    tile: { color: "blue", symbol: SYMBOLS.waves },
    title: "Waves",
    text: "Wave height is estimated from the wind at a nearby weather station. Open water can be rougher, and coves calmer.",
  },
  {
    tile: { color: "purple", symbol: { ios: "ruler.fill", android: "straighten" } },
    title: "Depth",
    text: DEPTH_EXPLANATIONS[DEPTH_SOURCE],
  },
];

export const PRIVACY_TOPICS: Topic[] = [
  {
    tile: { color: "gray", symbol: { ios: "tray.full.fill", android: "inbox" } },
    title: "What is collected",
    text: "A random ID, whether your phone runs iOS or Android, your alerts and, if you allow notifications, the token that delivers them. Feedback and any contact you add are stored without the ID.",
  },
  {
    tile: { color: "green", symbol: { ios: "lock.fill", android: "lock" } },
    title: "What is not collected",
    text: "Your name, your location or your IP address. There are no accounts, ads or analytics. The map’s background comes from Google, under Google’s privacy policy.",
  },
];

export const CREDIT_TOPICS: Topic[] = [
  {
    title: "Shoreline and depth model",
    text: "Texas Water Development Board, U.S. Geological Survey and U.S. Census Bureau.",
  },
  {
    title: "Ramps, marinas and parks",
    text: "U.S. Geological Survey, Texas Parks and Wildlife Department, Recreation.gov RIDB (CC BY 4.0), © OpenStreetMap contributors (ODbL), Overture Maps (CDLA Permissive 2.0) and USCampgrounds.info.",
  },
  { title: "Map and satellite imagery", text: "Google Maps." },
];
