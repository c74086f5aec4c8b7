import {createClipFixture} from '../../../../dev/video/createClipFixture';
import {DAY_MS} from '../../units';
import {
  MIN_FREE_BYTES,
  selectClipsForSpace,
  selectExcessClips,
  selectExpiredClips,
} from '../retention';

/** One clip a day, oldest first. */
const createClips = triggers =>
  triggers.map((trigger, index) => createClipFixture({trigger, triggeredAt: index * DAY_MS}));

describe('selectExcessClips', () => {
  it('selects nothing among 50 clips', () => {
    expect(selectExcessClips(createClips(Array(50).fill('auto')))).toEqual([]);
  });

  it('selects the oldest unprotected clip among 51', () => {
    const clips = createClips(['manual', 'impact', ...Array(49).fill('auto')]);
    expect(selectExcessClips([...clips].reverse())).toEqual([clips[2]]);
  });
});

describe('selectExpiredClips', () => {
  const clips = createClips(['manual', 'impact', 'interrupted', 'auto', 'auto']);

  it('selects the unprotected clips older than retentionDays', () => {
    expect(selectExpiredClips(clips, 7, 11 * DAY_MS)).toEqual([clips[3]]);
  });

  it('selects nothing when retentionDays is null', () => {
    expect(selectExpiredClips(clips, null, 1000 * DAY_MS)).toEqual([]);
  });
});

describe('selectClipsForSpace', () => {
  const clips = createClips(['manual', 'auto', 'impact', 'auto', 'auto']);

  it('selects nothing while the margin is free', () => {
    expect(selectClipsForSpace(clips, MIN_FREE_BYTES)).toEqual([]);
  });

  it('selects the two oldest 15 MB auto clips when 20 MB are missing', () => {
    expect(selectClipsForSpace(clips, MIN_FREE_BYTES - 20e6)).toEqual([clips[1], clips[3]]);
  });

  it('selects no protected clip on a full disk', () => {
    expect(selectClipsForSpace(clips, 0)).toEqual([clips[1], clips[3], clips[4]]);
  });
});
