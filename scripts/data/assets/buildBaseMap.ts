import path from 'node:path';
import {z} from 'zod';
import type {BaseMapAsset} from '../../../src/domain/places/assetFormats';
import {LINE_GEOMETRY, POLYGON_GEOMETRY, readFeatures} from '../sources/readGeoJson';
import {SOURCE_FILE_NAMES} from '../sources/sourceDirectory';
import {encodeShape, isClosedRing, simplifyPath} from '../geometry';

const COASTLINE_TOLERANCE_M = 10;
const ROAD_TOLERANCE_M = 2;

export function buildBaseMap(sourceDirectory: string): BaseMapAsset {
  const coastlinePath = path.join(sourceDirectory, SOURCE_FILE_NAMES.coastline);
  const roadsPath = path.join(sourceDirectory, SOURCE_FILE_NAMES.roads);
  return {
    islands: readFeatures(coastlinePath, POLYGON_GEOMETRY, z.unknown())
      .map(({paths}) => paths.map(ring => simplifyPath(ring, COASTLINE_TOLERANCE_M)))
      .map(rings => rings.filter(isClosedRing))
      .filter(rings => rings.length > 0)
      .map(encodeShape),
    roads: readFeatures(roadsPath, LINE_GEOMETRY, z.unknown())
      .flatMap(({paths}) => paths)
      .map(line => encodeShape([simplifyPath(line, ROAD_TOLERANCE_M)])),
  };
}
