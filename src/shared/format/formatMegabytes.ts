const BYTES_PER_MB = 1_000_000;

/** "8.5 MB", or "120 MB" from 10 MB. */
export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MB;
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)}\u00A0MB`;
}
