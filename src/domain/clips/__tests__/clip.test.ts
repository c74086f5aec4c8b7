import {createClipFixture} from '../../../../dev/video/createClipFixture';
import {findClipOfEvent} from '../clip';

describe('findClipOfEvent', () => {
  const earlier = createClipFixture({triggeredAt: 100_000});
  const linked = createClipFixture({triggeredAt: 110_000, event: {id: 'a', type: 'hardBrake'}});

  it('prefers the clip that the event triggered', () => {
    expect(findClipOfEvent([earlier, linked], {id: 'a', at: 110_000})).toBe(linked);
  });

  it('finds the clip that shows an event which triggered none', () => {
    expect(findClipOfEvent([linked, earlier], {id: 'b', at: 90_000})).toBe(earlier);
  });

  it('returns null for an event that no clip shows', () => {
    expect(findClipOfEvent([earlier, linked], {id: 'b', at: 126_000})).toBeNull();
  });
});
