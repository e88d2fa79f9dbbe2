import bundledPlaces from "@/assets/lake/places.json";

export const PLACES = bundledPlaces;

/** The bundled place with `id`, with `values` applied. */
export function buildPlace(id, values = {}) {
  return { ...PLACES.find((place) => place.id === id), ...values };
}
