import {useImperativeHandle, useMemo, useRef, type ReactElement} from 'react';
import Video, {type VideoRef} from 'react-native-video';
import {SECOND_MS} from '../../domain/units';
import type {VideoPlayerProps} from '../../ports/VideoPlayer';

export function NativeVideoPlayer(props: VideoPlayerProps): ReactElement {
  const {ref, path, isPaused, onLoad, onProgress, onEnd, onError, style} = props;
  const video = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri: `file://${path}`}), [path]);

  useImperativeHandle(ref, () => ({
    seek: positionMs => video.current?.seek(positionMs / SECOND_MS),
  }));

  return (
    <Video
      ref={video}
      source={source}
      paused={isPaused}
      resizeMode="contain"
      muted
      // Clips are silent, so other apps' audio and the app's speech settings stay untouched.
      disableAudioSessionManagement
      disableFocus
      onLoad={({naturalSize}) => onLoad(naturalSize)}
      onProgress={({currentTime}) => onProgress(currentTime * SECOND_MS)}
      onEnd={onEnd}
      onError={onError}
      style={style}
    />
  );
}
