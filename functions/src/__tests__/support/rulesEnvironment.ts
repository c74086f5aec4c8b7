import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, type Firestore, setLogLevel, writeBatch} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';

const RULES_PATH = path.join(__dirname, '../../../../firestore.rules');

/** A database of its own under firestore.rules, without triggers. */
export async function createRulesEnvironment() {
  // The SDK logs a warning for each refused write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    firestore: {rules: readFileSync(RULES_PATH, 'utf8')},
  });
  return {
    cleanUp: () => environment.cleanup(),
    /** A client whose ID token has these claims, or a signed-out client for a null `uid`. */
    connect(uid: string | null, claims: object = {credentialVersion: 1}): Firestore {
      const context = uid
        ? environment.authenticatedContext(uid, claims)
        : environment.unauthenticatedContext();
      return context.firestore();
    },
    /** Writes documents by path, bypassing the rules. Null deletes one. */
    seed(documents: Record<string, object | null>): Promise<void> {
      return environment.withSecurityRulesDisabled(context => {
        const firestore = context.firestore();
        const batch = writeBatch(firestore);
        for (const [documentPath, data] of Object.entries(documents)) {
          if (data) {
            batch.set(doc(firestore, documentPath), data);
          } else {
            batch.delete(doc(firestore, documentPath));
          }
        }
        return batch.commit();
      });
    },
  };
}

/** False when the rules refuse `operation`. Any other failure is thrown. */
export function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

export const ACTIVE_ACCOUNT = {status: 'active', credentialVersion: 1};
