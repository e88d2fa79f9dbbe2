type WaveShape = {
  width: number;
  /** The y coordinate of the still surface. */
  surfaceY: number;
  bottomY: number;
  wavelength: number;
  amplitude: number;
};

/** An SVG path of water with a wavy surface, from x = 0 to at least `width`. */
export function buildWavePath({ width, surfaceY, bottomY, wavelength, amplitude }: WaveShape) {
  const halfWavelength = wavelength / 2;
  const firstCrest = `q${halfWavelength / 2} ${-2 * amplitude} ${halfWavelength} 0`;
  const otherHalfWaves = `t${halfWavelength} 0`.repeat(Math.ceil(width / halfWavelength));
  return `M0 ${surfaceY}${firstCrest}${otherHalfWaves}V${bottomY}H0Z`;
}
