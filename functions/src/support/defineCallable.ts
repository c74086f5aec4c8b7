import {type CallableFunction, type CallableOptions, onCall} from 'firebase-functions/v2/https';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  REQUEST_SCHEMAS,
} from '../../../src/domain/api/callables';
import {getCallerAddress} from './callerAddress';
import {Refusal} from './refusal';

export interface CallContext {
  /** The claims of the verified ID token, if the request has one. */
  token: {uid: string; credentialVersion?: unknown} | undefined;
  address: string;
  /** Epoch milliseconds. */
  now: number;
}

type CallHandler<Name extends CallableName> = (
  request: CallableRequest<Name>,
  context: CallContext,
) => Promise<CallableResponse<Name>>;

/** Validates the request against the schema of `name`, then runs `handler`. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: CallHandler<Name>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<CallableResponse<Name>>> {
  return onCall(options, ({data, auth, rawRequest}) => {
    const request = REQUEST_SCHEMAS[name].safeParse(data);
    if (!request.success) {
      throw new Refusal('invalidRequest', request.error.message);
    }
    return handler(request.data as CallableRequest<Name>, {
      token: auth && {uid: auth.uid, credentialVersion: auth.token.credentialVersion},
      address: getCallerAddress(rawRequest.get('x-forwarded-for')),
      now: Date.now(),
    });
  });
}
