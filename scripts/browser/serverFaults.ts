import type {ErrorReason} from '../../src/domain/api/errorReasons';
import type {PhonePage} from './PhonePage';

const CALLABLE_URL_PATTERN = '**/asia-northeast1/*';
const FIRESTORE_URL_PATTERN = '**/google.firestore.v1.Firestore/**';

/** Leaves every later callable unanswered, so that the screen stays in its pending state. */
export async function holdCallables(phone: PhonePage): Promise<void> {
  await phone.page.route(CALLABLE_URL_PATTERN, () => undefined);
}

export async function holdFirestoreRequests(phone: PhonePage): Promise<void> {
  await phone.page.route(FIRESTORE_URL_PATTERN, () => undefined);
}

/** Answers every later callable with the server's refusal for `reason`. */
export async function refuseCallables(phone: PhonePage, reason: ErrorReason): Promise<void> {
  await phone.page.route(CALLABLE_URL_PATTERN, route =>
    route.fulfill({
      status: 400,
      json: {error: {status: 'FAILED_PRECONDITION', message: reason, details: {reason}}},
    }),
  );
}
