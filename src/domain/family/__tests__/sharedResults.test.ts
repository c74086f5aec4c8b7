import {createDriveFixture} from '../../../../test/support/createDriveFixture';
import {
  toAptitudeSummary,
  toDriveSummary,
  toRestoredAptitudeResult,
  toRestoredDrive,
} from '../sharedResults';

const sharedAt = {toMillis: () => 0};

it('leaves the coordinates of a drive out of its summary', () => {
  const position = {lat: 26.2124, lng: 127.6809};
  const drive = createDriveFixture({startPosition: position, endPosition: position});

  expect(JSON.stringify(toDriveSummary(drive))).not.toMatch(/26\.2124|127\.6809/);
});

it('restores a drive from its shared document', () => {
  const drive = createDriveFixture({shared: true});
  const document = {...toDriveSummary(drive), sharedAt};

  expect(toRestoredDrive(document)).toEqual({...drive, endReason: 'restored'});
});

it('restores an aptitude result without its unshared details', () => {
  const fields = {
    id: 'a',
    takenAt: 1,
    cognitionScore: 76,
    visualScore: 70,
    grade: 'B',
    shared: true,
  };
  const summary = toAptitudeSummary({...fields, medianReactionMs: 700, accuracyPercent: 95});

  expect(toRestoredAptitudeResult({...summary, sharedAt})).toEqual({
    ...fields,
    medianReactionMs: null,
    accuracyPercent: null,
  });
});
