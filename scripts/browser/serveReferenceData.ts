import type {FeatureCollection, LineString} from 'geojson';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Connect, Plugin} from 'vite';
import {REFERENCE_DATA_PATH, type ReferenceData} from '../../dev/preview/referenceData';
import {readRecordedDrive} from '../replay/readRecordedDrive';
import {REFERENCE_DATA_DIRECTORY} from '../support/paths';

const ROUTES_PATH = path.join(REFERENCE_DATA_DIRECTORY, 'okinawa', 'drive-routes.geojson');
const DRIVES_DIRECTORY =
  process.env.DRIVES_DIRECTORY ?? path.join(REFERENCE_DATA_DIRECTORY, 'drives');

function listRoutes(): ReferenceData['routes'] {
  if (!existsSync(ROUTES_PATH)) {
    return [];
  }
  const routes: FeatureCollection<LineString, {id: string}> = JSON.parse(
    readFileSync(ROUTES_PATH, 'utf8'),
  );
  return routes.features.map(({properties, geometry}) => ({
    name: properties.id,
    waypoints: geometry.coordinates.map(([lng, lat]) => ({lat, lng})),
  }));
}

function listDriveNames(): string[] {
  const entries = existsSync(DRIVES_DIRECTORY)
    ? readdirSync(DRIVES_DIRECTORY, {withFileTypes: true})
    : [];
  return entries.filter(entry => entry.isDirectory()).map(entry => entry.name);
}

const handleRequest: Connect.NextHandleFunction = (request, response, next) => {
  const driveName = decodeURIComponent(request.url?.slice(1) ?? '');
  const driveNames = listDriveNames();
  if (driveName === '') {
    response.end(JSON.stringify({routes: listRoutes(), driveNames} satisfies ReferenceData));
  } else if (driveNames.includes(driveName)) {
    response.end(JSON.stringify(readRecordedDrive(path.join(DRIVES_DIRECTORY, driveName))));
  } else {
    next();
  }
};

/** Offers the control panel the routes and recorded drives that this machine has. */
export function serveReferenceData(): Plugin {
  function addMiddleware({middlewares}: {middlewares: Connect.Server}): void {
    middlewares.use(REFERENCE_DATA_PATH, handleRequest);
  }
  return {
    name: 'serve-reference-data',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
