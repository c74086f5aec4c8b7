import {isConnectionError, isPermissionDenied} from '../connectionErrors';

test.each([
  ['permission-denied', {isRefusal: true, isConnectionFailure: false}],
  ['unavailable', {isRefusal: false, isConnectionFailure: true}],
  ['functions/internal', {isRefusal: false, isConnectionFailure: true}],
  ['invalid-argument', {isRefusal: false, isConnectionFailure: false}],
])('classifies the code %s on an error of any class', (code, expectedResult) => {
  const error = Object.assign(new Error(code), {code});

  expect({
    isRefusal: isPermissionDenied(error),
    isConnectionFailure: isConnectionError(error),
  }).toEqual(expectedResult);
});
