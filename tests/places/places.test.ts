import { zGetPlacesResponse } from "@/api/generated/zod.gen";
import { getAmenityLabel } from "@/places/amenities";
import { describePlaceType } from "@/places/placeTypes";
import { searchPlaces } from "@/places/search";
import { buildPlace, PLACES } from "./support";

const searchNames = (query) => searchPlaces(PLACES, query).map(({ name }) => name);

test("the app bundles 40 places that match the API's schema", () => {
  expect(zGetPlacesResponse.parse(PLACES)).toHaveLength(40);
});

test.each([
  ["owl-creek-park-ramp", "Boat ramp · public"],
  ["white-flint-park-ramp", "Boat ramp · restricted"],
  ["winkler-park-launch", "Boat ramp · public · unconfirmed"],
  ["sparta-valley-park-ramp", "Boat ramp · public · unconfirmed"],
  ["franks-marina", "Marina"],
])("describes %s as %s", (id, expected) => {
  expect(describePlaceType(buildPlace(id))).toBe(expected);
});

test.each([
  ["wifi", "Wi-Fi"],
  ["fish_cleaning_station", "Fish cleaning station"],
])("labels the amenity %s as %s", (amenity, expected) => {
  expect(getAmenityLabel(amenity)).toBe(expected);
});

describe("searchPlaces", () => {
  test.each(["Frank's", "frank’s", "FRANKS", " marina  frank ", "fránk"])(
    "finds Frank’s Marina by %j",
    (query) => {
      expect(searchNames(query)).toEqual(["Frank’s Marina"]);
    },
  );

  test.each(["wifi", "Wi-Fi", "laundry"])("finds a park by the amenity %j", (query) => {
    expect(searchNames(query)).toEqual(["Live Oak Ridge Park"]);
  });

  test("finds fuel by the word gas", () => {
    expect(searchNames("gas")).toEqual([
      "Frank’s Marina",
      "Morgan’s Point Resort Marina",
      "North Point Marina",
    ]);
  });

  test.each([
    ["liveoak ramp", "Live Oak Ridge Park Ramp"],
    ["west cliff ramp", "Westcliff Park Ramp"],
  ])("ignores the spacing of %j", (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  test("ranks a match by name before a match by amenity", () => {
    expect(searchNames("owl ramp")).toEqual(["Owl Creek Park Ramp", "Owl Creek Park"]);
  });

  test("returns every place for a blank query", () => {
    expect(searchNames("  ")).toHaveLength(40);
  });

  test.each(["submarine", "owl marina", "湖"])("returns nothing for %j", (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});
