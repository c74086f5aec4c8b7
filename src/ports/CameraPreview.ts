import type {StyleProp, ViewStyle} from 'react-native';

/** Shows what the `VideoRecorder`'s camera sees while it is open. Recording does not need it. */
export interface CameraPreviewProps {
  style?: StyleProp<ViewStyle>;
}
