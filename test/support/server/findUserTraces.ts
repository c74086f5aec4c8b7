import {EMULATOR_ENVIRONMENT, EMULATOR_PROJECT_ID} from '../../../dev/emulatorConfig';
import {adminAuth} from './admin';

/** Every document of every collection, at any depth. The Admin SDK has no such query. */
async function listAllDocuments(projectId: string): Promise<{name: string}[]> {
  const host = EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST;
  const url = `http://${host}/v1/projects/${projectId}/databases/(default)/documents:runQuery`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {Authorization: 'Bearer owner', 'Content-Type': 'application/json'},
    body: JSON.stringify({structuredQuery: {from: [{allDescendants: true}]}}),
  });
  if (!response.ok) {
    throw new Error(`runQuery returned status ${response.status}: ${await response.text()}`);
  }
  const rows: {document?: {name: string}}[] = await response.json();
  return rows.flatMap(row => row.document ?? []);
}

/** The paths of the documents whose path or fields contain one of `texts`. */
export async function findDocumentsContaining(
  texts: string[],
  projectId = EMULATOR_PROJECT_ID,
): Promise<string[]> {
  return (await listAllDocuments(projectId))
    .filter(document => texts.some(text => JSON.stringify(document).includes(text)))
    .map(document => document.name.split('/documents/')[1]);
}

/** Every Firestore document and Auth user that holds `uid` or one of `personalTexts`. */
export async function findUserTraces(uid: string, personalTexts: string[] = []): Promise<string[]> {
  const paths = await findDocumentsContaining([uid, ...personalTexts]);
  const {users} = await adminAuth.getUsers([{uid}]);
  return [...paths, ...users.map(user => `auth:${user.uid}`)];
}
