import type {ComponentType, ReactElement} from 'react';
import {NativePreviewView} from 'react-native-vision-camera';
import {useStore} from 'zustand';
import type {CameraPreviewProps} from '../../ports/CameraPreview';
import type {NativeVideoRecorder} from './NativeVideoRecorder';

export function createCameraPreview(
  videoRecorder: NativeVideoRecorder,
): ComponentType<CameraPreviewProps> {
  return function CameraPreview({style}: CameraPreviewProps): ReactElement | null {
    const connection = useStore(videoRecorder.connection);
    return (
      connection && (
        <NativePreviewView
          previewOutput={connection.previewOutput}
          resizeMode="cover"
          // A TextureView on Android: a SurfaceView ignores the panel's rounded corners.
          implementationMode="compatible"
          style={style}
        />
      )
    );
  };
}
