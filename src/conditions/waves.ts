export function getWaveLabel(waveFt: number): "Calm" | "Light" | "Choppy" | "Rough" {
  if (waveFt < 0.5) return "Calm";
  if (waveFt < 1) return "Light";
  return waveFt < 2 ? "Choppy" : "Rough";
}
