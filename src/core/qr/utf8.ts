const MAX_CODE_POINT_BYTE_COUNT = 4;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Splits `text` between code points into chunks of similar size, each of at most `maxByteCount` bytes. */
export function splitIntoChunks(text: string, maxByteCount: number): string[] {
  // A chunk ends at the first code point that reaches its target, so it can exceed it by 3 bytes.
  const maxTargetByteCount = maxByteCount - (MAX_CODE_POINT_BYTE_COUNT - 1);
  const totalByteCount = countUtf8Bytes(text);
  const targetByteCount = totalByteCount / Math.ceil(totalByteCount / maxTargetByteCount);

  const chunks: string[] = [];
  let chunk = '';
  let chunkByteCount = 0;
  for (const character of text) {
    chunk += character;
    chunkByteCount += countUtf8Bytes(character);
    if (chunkByteCount < targetByteCount) continue;
    chunks.push(chunk);
    chunk = '';
    chunkByteCount = 0;
  }
  return chunk === '' ? chunks : [...chunks, chunk];
}
