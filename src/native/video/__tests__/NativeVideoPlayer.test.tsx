import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {NativeVideoPlayer} from '../NativeVideoPlayer';

const mockSeek = jest.fn();

jest.mock('react-native-video', () => {
  const {createElement, useImperativeHandle} = jest.requireActual('react');
  return function Video({ref, ...props}) {
    useImperativeHandle(ref, () => ({seek: mockSeek}));
    return createElement('RCTVideo', props);
  };
});

function renderPlayer() {
  const props = {
    ref: createRef(),
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativeVideoPlayer path="/video/clip.mp4" isPaused {...props} />);
  return props;
}

it('opens the file without changing the audio session', () => {
  renderPlayer();
  expect(screen.root.props).toMatchObject({
    source: {uri: 'file:///video/clip.mp4'},
    paused: true,
    disableAudioSessionManagement: true,
  });
});

it('reports progress in milliseconds', () => {
  const {onProgress} = renderPlayer();
  fireEvent(screen.root, 'progress', {currentTime: 1.5, playableDuration: 30});
  expect(onProgress).toHaveBeenCalledWith(1500);
});

it('reports the size of the loaded video', () => {
  const {onLoad} = renderPlayer();
  fireEvent(screen.root, 'load', {duration: 30, naturalSize: {width: 720, height: 1280}});
  expect(onLoad).toHaveBeenCalledWith({width: 720, height: 1280});
});

it('seeks in seconds', () => {
  renderPlayer().ref.current.seek(12_000);
  expect(mockSeek).toHaveBeenCalledWith(12);
});

it('reports a file that cannot be played', () => {
  const {onError} = renderPlayer();
  fireEvent(screen.root, 'error', {error: {errorString: 'ERROR_CODE_IO_FILE_NOT_FOUND'}});
  expect(onError).toHaveBeenCalled();
});
