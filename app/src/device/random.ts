/** A cryptographically secure source. */
export interface Random {
  createUuid(): string;
  createBytes(byteCount: number): Uint8Array;
}
