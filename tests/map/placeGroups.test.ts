import places from "@/assets/lake/places.json";
import { clusterPlaces, listRelatedPlaces } from "@/map/placeGroups";

test.each([9, 11, 13, 15, 17])("the clusters at zoom %i hold all 40 places", (zoomLevel) => {
  const clusters = clusterPlaces(places, zoomLevel);
  expect(clusters.reduce((sum, { placeCount }) => sum + placeCount, 0)).toBe(40);
});

test("at the maximum zoom, every place has a pin or a link in a pin's sheet", () => {
  const reachablePlaces = clusterPlaces(places, 17)
    .filter(({ expansionZoom }) => expansionZoom === null)
    .flatMap(({ primaryPlace }) => [primaryPlace, ...listRelatedPlaces(primaryPlace, places)]);
  expect(new Set(reachablePlaces).size).toBe(40);
});

test("a cluster shows its ramp's symbol", () => {
  const sitePlaces = places.filter(({ id }) => id.startsWith("rogers-park"));
  expect(clusterPlaces(sitePlaces, 12)[0].primaryPlace.id).toBe("rogers-park-ramp");
});

test("no places yield no clusters", () => {
  expect(clusterPlaces([], 12)).toEqual([]);
});
