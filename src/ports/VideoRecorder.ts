export interface VideoRecorder {
  stopSegment(): Promise<void>;
}
