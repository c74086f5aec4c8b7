import path from 'node:path';
import {z} from 'zod';
import {PointIndex} from '../../../src/domain/geo/PointIndex';
import {AddressIndex} from '../../../src/domain/places/AddressIndex';
import type {AccidentSpot} from '../../../src/domain/spots/accidentSpot';
import {buildAreas} from '../assets/buildAreas';
import {readAccidents, type Accident} from '../sources/readAccidents';
import {LINE_GEOMETRY, readFeatures} from '../sources/readGeoJson';
import {readIntersections} from '../sources/readPlaces';
import {SOURCE_FILE_NAMES} from '../sources/sourceDirectory';
import {selectSpots} from './selectSpots';

function selectThreeYears(accidents: readonly Accident[], lastYear: number): Accident[] {
  return [lastYear - 2, lastYear - 1, lastYear].flatMap(year => {
    const accidentsOfYear = accidents.filter(({statistics_year}) => statistics_year === year);
    if (accidentsOfYear.length === 0) {
      throw new Error(`Spots for ${lastYear} need accidents of ${year}, and the data has none`);
    }
    return accidentsOfYear;
  });
}

/** Names each spot after the nearest intersection within its radius, or else after its town. */
function nameSpots(
  spots: readonly AccidentSpot[],
  accidents: readonly Accident[],
  sourceDirectory: string,
): AccidentSpot[] {
  const intersectionIndex = new PointIndex(readIntersections(sourceDirectory));
  const addressIndex = new AddressIndex(buildAreas(sourceDirectory));
  const accidentIndex = new PointIndex(accidents);

  const findTownName = (spot: AccidentSpot): string => {
    // A centre on a bridge has no address; the nearest accident on land then supplies it.
    const address = [spot, ...accidentIndex.findNearest(spot, spot.radiusM, Infinity)]
      .map(position => addressIndex.findAddress(position))
      .find(candidate => candidate !== null);
    if (!address) {
      throw new Error(`No boundary in ${sourceDirectory} contains spot ${spot.id}`);
    }
    return address.municipality + (address.town ?? '');
  };

  return spots.map(spot => {
    const [intersection] = intersectionIndex.findNearest(spot, spot.radiusM, 1);
    return {...spot, name: intersection?.name ?? findTownName(spot)};
  });
}

/** The spots of the three years up to `lastYear`, by default the latest year in the data. */
export function createSpots(sourceDirectory: string, lastYear?: number): AccidentSpot[] {
  const allAccidents = readAccidents(sourceDirectory);
  const year = lastYear ?? Math.max(...new Set(allAccidents.map(row => row.statistics_year)));
  const accidents = selectThreeYears(allAccidents, year);
  const roadsPath = path.join(sourceDirectory, SOURCE_FILE_NAMES.roads);
  const roads = readFeatures(roadsPath, LINE_GEOMETRY, z.unknown()).map(({paths}) => paths);
  const spots = selectSpots(accidents, roads, year);
  if (spots.length === 0) {
    throw new Error(`The ${accidents.length} accidents in ${sourceDirectory} form no spot`);
  }
  return nameSpots(spots, accidents, sourceDirectory);
}
