import type { CallVideoViewProps } from '@rolelight/frontend/src/services/room/types';
import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function BrowserVideoView({ stream, isMirrored }: CallVideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current && stream instanceof MediaStream) videoRef.current.srcObject = stream;
  }, [stream]);
  return (
    <video ref={videoRef} autoPlay muted playsInline style={{ ...VIDEO_STYLE, scale: isMirrored ? '-1 1' : 'none' }} />
  );
}
