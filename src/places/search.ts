import type { Place } from "@/api/generated";
import { getAmenityLabel } from "@/places/amenities";
import { PLACE_TYPE_STYLES } from "@/places/placeTypes";

/** Other words that people type for an amenity. */
const AMENITY_SYNONYMS = new Map([
  ["boat_ramp", "launch"],
  ["camping", "campgrounds campsites"],
  ["fuel", "gas"],
  ["paddle_launch", "kayaks canoes"],
  ["paddle_rental", "kayaks canoes rentals"],
  ["boat_rental", "rentals"],
  ["restrooms", "bathrooms toilets"],
  ["swim_beach", "swimming"],
  ["vault_toilet", "bathrooms restrooms toilets"],
]);

/** Lowercase words without accents, apostrophes or hyphens. Other punctuation separates words. */
function splitWords(text: string): string[] {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`´-]/g, "")
    .split(/[\s.,;:!?&/_()"“”–—]+/)
    .filter(Boolean);
}

/** Spaces in `text` are ignored, so that "liveoak" finds Live Oak and "lake view" finds Lakeview. */
function containsWords(text: string, words: string[]): boolean {
  const textWords = splitWords(text);
  return words.every((word) =>
    textWords.some(
      (textWord, index) =>
        textWord.includes(word) || textWords.slice(index).join("").startsWith(word),
    ),
  );
}

function getSearchableText({ name, type, amenities }: Place): string {
  const { label, pluralLabel } = PLACE_TYPE_STYLES[type];
  const synonyms = amenities.flatMap((amenity) => AMENITY_SYNONYMS.get(amenity) ?? []);
  return [name, label, pluralLabel, ...amenities.map(getAmenityLabel), ...synonyms].join(" ");
}

/**
 * The places whose name, type or amenities contain every word of `query`, with matches by name
 * first. A blank query matches every place.
 */
export function searchPlaces(places: Place[], query: string): Place[] {
  const words = splitWords(query);
  const matches = places.filter((place) => containsWords(getSearchableText(place), words));
  const nameMatches = matches.filter((place) => containsWords(place.name, words));
  return [...new Set([...nameMatches, ...matches])];
}
