const textEncoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return textEncoder.encode(text).length;
}
