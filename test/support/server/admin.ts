import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {EMULATOR_PROJECT_ID} from '../../../dev/emulatorConfig';

const app = initializeApp({projectId: EMULATOR_PROJECT_ID}, 'test-admin');

/** Bypasses the rules. Tests share this database, so none may clear it. */
export const adminFirestore = getFirestore(app);
export const adminAuth = getAuth(app);

afterAll(() => adminFirestore.terminate());
