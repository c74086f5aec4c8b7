import type {LatLng} from '../geo/coordinates';

// These HTTPS URLs open the Google Maps app where it is installed, and otherwise the browser.
const BASE_URL = 'https://www.google.com/maps';

function formatParameter({lat, lng}: LatLng): string {
  return `${Number(lat.toFixed(6))},${Number(lng.toFixed(6))}`;
}

export function createDirectionsUrl(destination: LatLng): string {
  return `${BASE_URL}/dir/?api=1&destination=${formatParameter(destination)}&travelmode=driving`;
}

export function createPinUrl(position: LatLng): string {
  return `${BASE_URL}/search/?api=1&query=${formatParameter(position)}`;
}

/** Google Maps searches around its own position of the phone. */
export function createSearchUrl(query: string): string {
  return `${BASE_URL}/search/?api=1&query=${encodeURIComponent(query)}`;
}
