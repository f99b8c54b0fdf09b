import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { ReactVideoProps, VideoRef } from 'react-native-video';

type VideoCommands = Pick<VideoRef, 'seek' | 'pause' | 'resume' | 'setFullScreen'>;

export type FakeVideoProps = ReactVideoProps & { commands: VideoCommands };

/** Replaces the native video view. A test fires its events, and reads its props and recorded `commands`. */
export function FakeVideo({ ref, ...videoProps }: ReactVideoProps & { ref: Ref<VideoCommands> }): ReactNode {
  const [commands] = useState(() => ({
    seek: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
    setFullScreen: jest.fn(),
  }));
  useImperativeHandle(ref, () => commands);
  const props: FakeVideoProps = { ...videoProps, commands };
  return <View testID="video" {...props} />;
}
