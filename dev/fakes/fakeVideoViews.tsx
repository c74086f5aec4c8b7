import {fromByteArray} from 'base64-js';
import {useEffect, useImperativeHandle, useMemo, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {SECOND_MS} from '../../src/domain/units';
import type {CameraPreviewProps} from '../../src/ports/CameraPreview';
import type {NativeViews} from '../../src/ports/NativeViews';
import type {VideoPlayerProps} from '../../src/ports/VideoPlayer';
import {ROAD_LOOP_DURATION_MS} from '../video/createRoadVideo';
import type {FakeFileSystem} from './FakeFileSystem';
import type {FakeVideoRecorder} from './FakeVideoRecorder';

const FILL_PARENT = {position: 'absolute', width: '100%', height: '100%'} as const;

function createDataUrl(bytes: Uint8Array = new Uint8Array(0)): string {
  return `data:video/mp4;base64,${fromByteArray(bytes)}`;
}

/** Both views are HTML video elements; under Jest they render without playing. */
export function createFakeVideoViews(
  videoRecorder: FakeVideoRecorder,
  files: FakeFileSystem,
): Pick<NativeViews, 'CameraPreview' | 'VideoPlayer'> {
  function CameraPreview({style}: CameraPreviewProps): ReactElement {
    const url = useMemo(() => createDataUrl(videoRecorder.createVideo(ROAD_LOOP_DURATION_MS)), []);
    return (
      <View style={style}>
        <video src={url} style={{...FILL_PARENT, objectFit: 'cover'}} autoPlay loop muted />
      </View>
    );
  }

  function VideoPlayer(props: VideoPlayerProps): ReactElement {
    const {ref, path, isPaused, onLoad, onProgress, onEnd, onError, style} = props;
    const element = useRef<HTMLVideoElement>(null);
    const url = useMemo(() => createDataUrl(files.contents.get(path)), [path]);

    useImperativeHandle(ref, () => ({
      seek(positionMs) {
        if (element.current) {
          element.current.currentTime = positionMs / SECOND_MS;
        }
      },
    }));

    useEffect(() => {
      if (isPaused) {
        element.current?.pause();
      } else {
        // A pause aborts a pending play, and the error event reports every other rejection.
        element.current?.play().catch(() => {});
      }
    }, [isPaused]);

    return (
      <View style={style}>
        <video
          ref={element}
          src={url}
          style={FILL_PARENT}
          muted
          onLoadedMetadata={({currentTarget}) =>
            onLoad({width: currentTarget.videoWidth, height: currentTarget.videoHeight})
          }
          onTimeUpdate={event => onProgress(event.currentTarget.currentTime * SECOND_MS)}
          onEnded={onEnd}
          onError={onError}
        />
      </View>
    );
  }

  return {CameraPreview, VideoPlayer};
}
