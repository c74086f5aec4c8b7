import {createStore} from 'zustand/vanilla';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {
  CameraListener,
  SegmentListener,
  SegmentRequest,
  VideoRecorder,
} from '../../ports/VideoRecorder';
import {CameraConnection} from './CameraConnection';

export class NativeVideoRecorder implements VideoRecorder {
  /** Null while the camera is closed. The preview view follows it. */
  readonly connection = createStore<CameraConnection | null>(() => null);

  openCamera(listener: CameraListener): Unsubscribe {
    let isOpen = true;
    // Native events that are already queued for the JavaScript thread arrive after closing.
    const guardedListener: CameraListener = {
      onReady: () => isOpen && listener.onReady(),
      onInterruption: () => isOpen && listener.onInterruption(),
      onError: error => isOpen && listener.onError(error),
    };
    this.connect(guardedListener).catch(guardedListener.onError);
    return () => {
      if (isOpen) {
        isOpen = false;
        this.disconnect().catch(error => console.warn('Could not close the camera', error));
      }
    };
  }

  recordSegment(request: SegmentRequest, listener: SegmentListener): () => void {
    const connection = this.connection.getState();
    if (!connection) {
      throw new Error('recordSegment needs an open camera');
    }
    const startedRecorder = connection.startRecorder(request, listener);
    startedRecorder.then(listener.onStart, listener.onError);
    return () => {
      // A rejection means that the recording has already ended, which the listener is told.
      startedRecorder.then(recorder => recorder.stopRecording()).catch(() => {});
    };
  }

  private async connect(listener: CameraListener): Promise<void> {
    const connection = new CameraConnection();
    this.connection.setState(connection, true);
    await connection.open(listener);
  }

  private async disconnect(): Promise<void> {
    const connection = this.connection.getState();
    this.connection.setState(null, true);
    await connection?.close();
  }
}
