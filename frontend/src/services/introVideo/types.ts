import type { ComponentType } from 'react';
import type { MediaStore, ProgressListener } from './mediaStore';

export type PickerResult =
  | { status: 'picked'; uri: string; durationMs: number | null }
  | { status: 'cancelled' | 'camera-denied' | 'microphone-denied' };

/** Each method rejects when the system cannot deliver the clip. */
export interface VideoPicker {
  recordVideo(): Promise<PickerResult>;
  chooseVideo(): Promise<PickerResult>;
  /** Returns the clip that was picked while Android destroyed the activity, or `cancelled` when there is none. */
  getPendingResult(): Promise<PickerResult>;
}

export interface VideoCompressor {
  /** Resolves to the URI of a temporary 720p MP4 file without the input's metadata. */
  compress(fileUri: string, onProgress: ProgressListener, signal: AbortSignal): Promise<string>;
}

export interface VideoFile {
  uri: string;
  sizeBytes: number;
}

/** Files that outlast a restart. Paths are relative, because iOS moves the app's directory on an update. */
export interface VideoFiles {
  moveFile(temporaryUri: string, path: string): Promise<VideoFile>;
  getFile(path: string): Promise<VideoFile | null>;
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Does nothing when `path` does not exist. */
  deleteDirectory(path: string): Promise<void>;
}

export interface VideoSurfaceProps {
  uri: string;
  accessibilityLabel: string;
  startPositionSec: number;
  onError: (positionSec: number) => void;
}

export interface IntroVideoServices {
  mediaStore: MediaStore;
  videoPicker: VideoPicker;
  videoCompressor: VideoCompressor;
  videoFiles: VideoFiles;
  /** A player with the system's controls. It fills its parent and plays as soon as it has loaded. */
  VideoSurface: ComponentType<VideoSurfaceProps>;
}
