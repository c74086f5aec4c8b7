import type {ComponentType} from 'react';
import type {CameraPreviewProps} from './CameraPreview';
import type {GradientProps} from './Gradient';
import type {TileMapProps} from './TileMap';
import type {VideoPlayerProps} from './VideoPlayer';

export interface NativeViews {
  /** Null without a map token; the app then draws its own SVG map. */
  TileMap: ComponentType<TileMapProps> | null;
  CameraPreview: ComponentType<CameraPreviewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  Gradient: ComponentType<GradientProps>;
}
