const TIMEOUT_MS = 10 * 60 * 1000;

/** The body of a GET of `url`, or of a POST when there is a `form`. An error names `url`. */
export async function downloadBytes(url: string, form?: URLSearchParams): Promise<Uint8Array> {
  try {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form,
      headers: {'User-Agent': 'yonna-drive-data-download'},
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`HTTP ${response.status} ${response.statusText}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    const {message, cause} = error as Error & {cause?: Error};
    throw new Error(`${url}: ${cause?.message || message}`, {cause: error});
  }
}
