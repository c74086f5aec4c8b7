import {getErrorReason} from '../errorReasons';

it('returns the reason in the details of an error', () => {
  const error = Object.assign(new Error('refused'), {details: {reason: 'accountMoved'}});

  expect(getErrorReason(error)).toBe('accountMoved');
});

it.each([new Error('internal'), {details: {reason: 'unlisted'}}, undefined])(
  'returns null for %p',
  error => {
    expect(getErrorReason(error)).toBeNull();
  },
);
