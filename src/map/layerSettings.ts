import { z } from "zod";
import { createPersistedStore } from "@/storage/persistedStore";

const layerSettingsSchema = z.object({
  contours: z.boolean(),
  pins: z.boolean(),
  opacity: z.number().min(0).max(1),
  style: z.enum(["standard", "satellite"]),
});

export type LayerSettings = z.infer<typeof layerSettingsSchema>;

export const layerSettingsStore = createPersistedStore<LayerSettings>(
  "layer-settings",
  layerSettingsSchema,
  {
    contours: true,
    pins: true,
    opacity: 1,
    style: "standard",
  },
);

export function updateLayerSettings(changes: Partial<LayerSettings>): Promise<LayerSettings> {
  return layerSettingsStore.update((settings) => ({ ...settings, ...changes }));
}
