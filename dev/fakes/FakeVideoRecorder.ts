import type {Clock} from '../../src/ports/Clock';
import type {VideoRecorder} from '../../src/ports/VideoRecorder';
import type {FakeFileSystem} from './FakeFileSystem';

export class FakeVideoRecorder implements VideoRecorder {
  constructor(
    readonly clock: Clock,
    readonly files: FakeFileSystem,
  ) {}

  async stopSegment(): Promise<void> {}
}
