import {useEffect, useRef, useState, type RefObject} from 'react';
import type {VideoPlayerHandle} from '../../ports/VideoPlayer';
import {useServices} from '../../services/ServicesContext';

interface Playback {
  player: RefObject<VideoPlayerHandle | null>;
  positionMs: number;
  isPlaying: boolean;
  isScrubbing: boolean;
  setIsScrubbing(isScrubbing: boolean): void;
  handleProgress(positionMs: number): void;
  handleEnd(): void;
  seek(positionMs: number): void;
  playFrom(positionMs: number): void;
  togglePlaying(): void;
}

/** Starts playing at once, and pauses when the app leaves the foreground. */
export function usePlayback(durationMs: number): Playback {
  const {lifecycle} = useServices();
  const player = useRef<VideoPlayerHandle>(null);
  const [positionMs, setPositionMs] = useState(0);
  const [isPlaying, setIsPlaying] = useState(true);
  const [isScrubbing, setIsScrubbing] = useState(false);

  useEffect(
    () => lifecycle.subscribe(isInForeground => isInForeground || setIsPlaying(false)),
    [lifecycle],
  );

  function seek(targetMs: number): void {
    setPositionMs(targetMs);
    player.current?.seek(targetMs);
  }

  function playFrom(targetMs: number): void {
    seek(targetMs);
    setIsPlaying(true);
  }

  return {
    player,
    positionMs,
    isPlaying,
    isScrubbing,
    setIsScrubbing,
    seek,
    playFrom,
    handleProgress(reportedMs) {
      if (isPlaying && !isScrubbing) {
        setPositionMs(reportedMs);
      }
    },
    handleEnd() {
      setIsPlaying(false);
      setPositionMs(durationMs);
    },
    togglePlaying() {
      if (!isPlaying && positionMs >= durationMs) {
        playFrom(0);
      } else {
        setIsPlaying(!isPlaying);
      }
    },
  };
}
