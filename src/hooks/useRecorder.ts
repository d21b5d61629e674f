import { useEffect, useState } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { subscribeToResume } from '../services/appLifecycle';
import { RecordingController, type RecorderState } from '../services/RecordingController';
import { useStore } from './useStore';

export type Recorder = RecorderState & Pick<RecordingController, 'start' | 'stop' | 'discard'>;

/** Records one file at a time. Unmounting cancels a running recording and keeps a finished one. */
export function useRecorder(): Recorder {
  const platform = usePlatform();
  const [controller] = useState(() => new RecordingController(platform));

  useEffect(() => {
    const unsubscribe = subscribeToResume(() => void controller.recheckPermission());
    return () => {
      unsubscribe();
      controller.cancel();
    };
  }, [controller]);

  const { start, stop, discard } = controller;
  return { ...useStore(controller.state), start, stop, discard };
}
