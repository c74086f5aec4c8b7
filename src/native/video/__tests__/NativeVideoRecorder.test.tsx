import {act, render, screen} from '@testing-library/react-native';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {createCameraPreview} from '../createCameraPreview';
import {NativeVideoRecorder} from '../NativeVideoRecorder';
import {created, VisionCamera} from './visionCameraMock';

jest.mock('react-native-vision-camera', () => jest.requireActual('./visionCameraMock'));

const createCameraListener = () => ({
  onReady: jest.fn(),
  onInterruption: jest.fn(),
  onError: jest.fn(),
});

async function openCamera(videoRecorder = new NativeVideoRecorder()) {
  const camera = createCameraListener();
  const close = videoRecorder.openCamera(camera);
  await flushPromises();
  return {videoRecorder, camera, close};
}

function recordSegment(videoRecorder) {
  const segment = {onStart: jest.fn(), onFinish: jest.fn(), onError: jest.fn()};
  const stop = videoRecorder.recordSegment({path: '/video/a.mp4', maxDurationMs: 90_000}, segment);
  return {segment, stop};
}

describe('the camera', () => {
  it('opens the back camera at 720p and 4 Mbit/s without audio', async () => {
    const {camera} = await openCamera();
    expect(created.session.connections[0].input).toBe('back');
    expect(created.videoOutput.options).toEqual({
      targetResolution: {width: 720, height: 1280},
      targetBitRate: 4_000_000,
      enableAudio: false,
      fileType: 'mp4',
    });
    expect(camera.onReady).toHaveBeenCalledTimes(1);
  });

  it('reports an interruption, and readiness at its end', async () => {
    const {camera} = await openCamera();
    created.session.interruptionStarts.emit('video-device-not-available-due-to-system-pressure');
    expect(camera.onInterruption).toHaveBeenCalledTimes(1);
    created.session.interruptionEnds.emit();
    expect(camera.onReady).toHaveBeenCalledTimes(2);
  });

  it('reports a session that cannot be created', async () => {
    const error = new Error('Camera is disabled');
    VisionCamera.createCameraSession.mockRejectedValueOnce(error);
    expect((await openCamera()).camera.onError).toHaveBeenCalledWith(error);
  });

  it('releases the session and every listener on close', async () => {
    const {camera, close} = await openCamera();
    close();
    created.session.errors.emit(new Error('late'));
    expect(created.session).toMatchObject({isRunning: false, connections: []});
    expect(created.orientations.listenerCount).toBe(0);
    expect(camera.onError).not.toHaveBeenCalled();
  });

  it('never starts a session that was closed while opening', async () => {
    new NativeVideoRecorder().openCamera(createCameraListener())();
    await flushPromises();
    expect(created.session.isRunning).toBe(false);
    expect(created.session.dispose).toHaveBeenCalled();
  });
});

describe('a segment', () => {
  it('is recorded to the requested path, with its limit in seconds', async () => {
    const {segment} = recordSegment((await openCamera()).videoRecorder);
    await flushPromises();
    expect(created.recorder.settings).toEqual({filePath: '/video/a.mp4', maxDuration: 90});
    expect(segment.onStart).toHaveBeenCalledTimes(1);
  });

  it('finishes when the file is finalized, not when the stop resolves', async () => {
    const {segment, stop} = recordSegment((await openCamera()).videoRecorder);
    await flushPromises();
    stop();
    await flushPromises();
    expect(segment.onFinish).not.toHaveBeenCalled();
    created.recorder.finalize();
    expect(segment.onFinish).toHaveBeenCalledTimes(1);
  });

  it('stops after its start when the stop was requested earlier', async () => {
    const {segment, stop} = recordSegment((await openCamera()).videoRecorder);
    stop();
    await flushPromises();
    expect(segment.onStart).toHaveBeenCalled();
    expect(created.recorder.isRecording).toBe(false);
  });

  it('reports a refused start', async () => {
    const {videoRecorder} = await openCamera();
    recordSegment(videoRecorder);
    const {segment} = recordSegment(videoRecorder);
    await flushPromises();
    expect(segment.onError).toHaveBeenCalledWith(
      new Error('Active recording already in progress!'),
    );
  });

  it('reports an error once, also when a stop request follows it', async () => {
    const {segment, stop} = recordSegment((await openCamera()).videoRecorder);
    await flushPromises();
    created.recorder.fail(new Error('Disk full'));
    stop();
    await flushPromises();
    expect(segment.onError.mock.calls).toEqual([[new Error('Disk full')]]);
  });

  it('follows the orientation for four segments and then keeps it', async () => {
    const {videoRecorder} = await openCamera();
    const recordedOrientations = [];
    for (const orientation of ['up', 'left', 'left', 'left', 'down']) {
      created.orientations.emit(orientation);
      recordSegment(videoRecorder);
      await flushPromises();
      recordedOrientations.push(created.videoOutput.outputOrientation);
      created.recorder.finalize();
    }
    expect(recordedOrientations).toEqual(['up', 'left', 'left', 'left', 'left']);
  });
});

describe('the preview', () => {
  it('shows the output of the open camera', async () => {
    const videoRecorder = new NativeVideoRecorder();
    const CameraPreview = createCameraPreview(videoRecorder);
    render(<CameraPreview />);
    expect(screen.toJSON()).toBeNull();
    await act(() => openCamera(videoRecorder));
    expect(screen.root.props.previewOutput).toBe(created.session.connections[0].outputs[0].output);
  });

  it('leaves the camera running when it unmounts', async () => {
    const CameraPreview = createCameraPreview((await openCamera()).videoRecorder);
    render(<CameraPreview />).unmount();
    expect(created.session.isRunning).toBe(true);
  });
});
