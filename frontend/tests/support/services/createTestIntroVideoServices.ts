import { createElement } from 'react';
import { View } from 'react-native';
import type { VideoSurfaceProps } from '../../../src/services/introVideo/types';
import { createMemoryVideoServices } from './createMemoryVideoServices';

function VideoSurface(props: VideoSurfaceProps) {
  return createElement(View, { ...props, testID: 'video-surface' });
}

export function createTestIntroVideoServices() {
  return { ...createMemoryVideoServices(), VideoSurface };
}
