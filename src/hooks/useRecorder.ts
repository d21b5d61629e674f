import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { subscribeToResume } from '../services/appLifecycle';
import {
  RecordingController,
  type DraftStorage,
  type RecorderState,
} from '../services/RecordingController';
import { useStore } from './useStore';

export type Recorder = RecorderState & Pick<RecordingController, 'start' | 'stop' | 'discard'>;

/**
 * Records one file at a time. Unmounting cancels a running recording and keeps a finished one.
 * `draftStorage` is read on the first render only.
 */
export function useRecorder(draftStorage?: DraftStorage): Recorder {
  const platform = usePlatform();
  const navigation = useContext(NavigationContext);
  const [controller] = useState(() => new RecordingController(platform, draftStorage));

  useEffect(() => {
    const unsubscribe = subscribeToResume(() => void controller.recheckPermission());
    return () => {
      unsubscribe();
      controller.cancel();
    };
  }, [controller]);

  // The microphone must not stay open behind another screen.
  useEffect(
    () => navigation?.addListener('blur', () => void controller.stop()),
    [navigation, controller],
  );

  const { start, stop, discard } = controller;
  return { ...useStore(controller.state), start, stop, discard };
}
