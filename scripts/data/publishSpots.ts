import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {ACCIDENT_SPOTS_PATH} from '../../src/domain/api/paths';
import {accidentSpotSchema} from '../../src/domain/spots/accidentSpot';
import {runCommand} from '../support/runCommand';
import {readJson} from './sources/parseJson';
import {SPOT_LIST_PATH} from './sources/sourceDirectory';

const spotListSchema = z.array(accidentSpotSchema).min(1, 'must contain at least one spot');

/**
 * Makes `accidentSpots` of `projectId` equal to the list in `spotListPath`, in one atomic batch.
 * It writes to the emulator when FIRESTORE_EMULATOR_HOST is set.
 */
export async function publishSpots(
  projectId: string,
  spotListPath = SPOT_LIST_PATH,
): Promise<{publishedCount: number; removedCount: number}> {
  const spots = readJson(spotListPath, spotListSchema);
  const app = initializeApp({projectId}, 'publishSpots');
  try {
    const firestore = getFirestore(app);
    const collection = firestore.collection(ACCIDENT_SPOTS_PATH);
    const listedIds = new Set(spots.map(({id}) => id));
    const {docs} = await collection.select().get();
    const staleDocuments = docs.filter(({id}) => !listedIds.has(id));
    const batch = firestore.batch();
    staleDocuments.forEach(({ref}) => batch.delete(ref));
    spots.forEach(spot => batch.set(collection.doc(spot.id), spot));
    await batch.commit();
    return {publishedCount: spots.length, removedCount: staleDocuments.length};
  } finally {
    await deleteApp(app);
  }
}

if (require.main === module) {
  runCommand(async () => {
    const {project} = parseArgs({options: {project: {type: 'string'}}}).values;
    if (!project) {
      throw new Error('--project is required: npm run data:publish -- --project <project-id>');
    }
    const {publishedCount, removedCount} = await publishSpots(project);
    console.log(`Published ${publishedCount} spots to ${project} and removed ${removedCount}`);
  });
}
