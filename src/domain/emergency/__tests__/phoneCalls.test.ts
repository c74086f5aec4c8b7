import {createTelUrl} from '../phoneCalls';

test.each([
  ['119', 'ios', 'tel:119'],
  ['+81980000000', 'ios', 'tel:+81980000000'],
  ['#8139', 'android', 'tel:%238139'],
  ['*8139', 'android', 'tel:*8139'],
  ['#8139', 'ios', null],
  ['*8139', 'ios', null],
] as const)('%s on %s gives %s', (phoneNumber, os, expectedUrl) => {
  expect(createTelUrl(phoneNumber, os)).toBe(expectedUrl);
});
