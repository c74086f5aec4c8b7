/**
 * Cuts the page's own requests, so that Firebase meets a real outage and not only a monitor that
 * says so. Returns the function that switches the connection.
 */
export function emulateOutage(): (isOnline: boolean) => void {
  const fetchOnline = window.fetch.bind(window);
  let connection = new AbortController();

  window.fetch = async (input, options) => {
    const signals = [connection.signal, options?.signal].filter(signal => !!signal);
    return fetchOnline(input, {...options, signal: AbortSignal.any(signals)});
  };

  return isOnline => {
    if (!isOnline) {
      connection.abort(new TypeError('Network request failed'));
    } else if (connection.signal.aborted) {
      connection = new AbortController();
    }
  };
}
