export { SavedPlacesScreen as default } from "@/places/components/SavedPlacesScreen";
