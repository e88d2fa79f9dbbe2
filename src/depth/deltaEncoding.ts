// Google's encoded polyline algorithm in one dimension: each integer is stored as its zigzag-encoded
// difference from the previous one, in 5-bit chunks that map to ASCII characters.
const CHARACTER_OFFSET = 63;
const CHUNK_BIT_COUNT = 5;
const CHUNK_MASK = 0b01_1111;
const CONTINUATION_BIT = 0b10_0000;

/** Consecutive `integers` must differ by less than 2^30. */
export function encodeIntegers(integers: number[]): string {
  let text = "";
  let previous = 0;
  for (const integer of integers) {
    const delta = integer - previous;
    let bits = delta < 0 ? ~(delta << 1) : delta << 1;
    while (bits > CHUNK_MASK) {
      text += String.fromCharCode(((bits & CHUNK_MASK) | CONTINUATION_BIT) + CHARACTER_OFFSET);
      bits >>= CHUNK_BIT_COUNT;
    }
    text += String.fromCharCode(bits + CHARACTER_OFFSET);
    previous = integer;
  }
  return text;
}

export function decodeIntegers(text: string): number[] {
  const integers: number[] = [];
  let integer = 0;
  let bits = 0;
  let shift = 0;
  for (let index = 0; index < text.length; index++) {
    const chunk = text.charCodeAt(index) - CHARACTER_OFFSET;
    bits |= (chunk & CHUNK_MASK) << shift;
    shift += CHUNK_BIT_COUNT;
    if (chunk & CONTINUATION_BIT) continue;
    integer += bits & 1 ? ~(bits >> 1) : bits >> 1;
    integers.push(integer);
    bits = 0;
    shift = 0;
  }
  return integers;
}
