export { LayersSheet as default } from "@/map/components/LayersSheet";
