/** The system's cryptographic random number generator. */
export interface SecureRandom {
  generateBytes(byteCount: number): Uint8Array;
}
