import { MapSheet } from "@/map/components/MapSheet";
import { getAmenityLabel } from "@/places/amenities";
import { PhoneLink } from "@/places/components/PhoneLink";
import { PlaceActions } from "@/places/components/PlaceActions";
import { PlaceFact } from "@/places/components/PlaceFact";
import { PlaceStatusCard } from "@/places/components/PlaceStatusCard";
import { RelatedPlaces } from "@/places/components/RelatedPlaces";
import { usePlaces } from "@/places/hooks/usePlaces";
import { describePlaceType } from "@/places/placeTypes";
import { ShelterNote } from "@/shelter/components/ShelterNote";
import { Text } from "@/ui/Text";

export function PlaceSheet({ placeId }: { placeId: string | undefined }) {
  const place = usePlaces().find(({ id }) => id === placeId);
  if (!place) {
    return (
      <MapSheet title="This place is no longer listed">
        <Text>Search the map for another ramp, marina or park.</Text>
      </MapSheet>
    );
  }

  return (
    // The key resets the scroll position and error messages when the place changes.
    <MapSheet key={place.id} title={place.name} subtitle={describePlaceType(place)}>
      <PlaceStatusCard place={place} />
      <PlaceActions place={place} />
      <ShelterNote latitude={place.lat} longitude={place.lon} />
      <PlaceFact kind="amenities" text={place.amenities.map(getAmenityLabel).join(" · ")} />
      <RelatedPlaces place={place} />
      <PlaceFact kind="notes" text={place.notes} />
      <PlaceFact kind="address" text={place.address} />
      {place.phone !== null && <PhoneLink phone={place.phone} />}
    </MapSheet>
  );
}
