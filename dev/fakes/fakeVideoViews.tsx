import {View} from 'react-native';
import type {NativeViews} from '../../src/ports/NativeViews';
import type {FakeFileSystem} from './FakeFileSystem';
import type {FakeVideoRecorder} from './FakeVideoRecorder';

export function createFakeVideoViews(
  _videoRecorder: FakeVideoRecorder,
  _files: FakeFileSystem,
): Pick<NativeViews, 'CameraPreview' | 'VideoPlayer'> {
  return {CameraPreview: View, VideoPlayer: View};
}
