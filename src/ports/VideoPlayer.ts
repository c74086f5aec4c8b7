import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface VideoPlayerHandle {
  seek(positionMs: number): void;
}

/** A video surface without controls. */
export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  /** Absolute, without a `file://` prefix. */
  path: string;
  isPaused: boolean;
  /** The size in pixels, after the video's rotation is applied. */
  onLoad(size: {width: number; height: number}): void;
  onProgress(positionMs: number): void;
  onEnd(): void;
  /** The file is missing or cannot be decoded. */
  onError(): void;
  style?: StyleProp<ViewStyle>;
}
