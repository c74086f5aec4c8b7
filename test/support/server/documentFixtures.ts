import {randomUUID} from 'node:crypto';
import type {Profile} from '../../../src/domain/account/profile';
import type {Drive} from '../../../src/domain/drive/drive';
import {
  type AptitudeSummary,
  type DriveSummary,
  toDriveSummary,
} from '../../../src/domain/family/sharedResults';
import {createDriveFixture} from '../createDriveFixture';

export function createProfileFixture(overrides: Partial<Profile> = {}): Profile {
  return {
    displayName: '和子',
    insurerPhone: null,
    agentPhone: null,
    roadServicePhone: null,
    shareByDefault: false,
    spotAlerts: true,
    ...overrides,
  };
}

export function createDriveSummaryFixture(overrides: Partial<Drive> = {}): DriveSummary {
  return toDriveSummary(createDriveFixture(overrides));
}

export function createAptitudeSummaryFixture(): AptitudeSummary {
  return {
    resultId: randomUUID(),
    takenAt: Date.UTC(2027, 0, 9, 1),
    cognitionScore: 76,
    visualScore: 70,
    grade: 'B',
  };
}
