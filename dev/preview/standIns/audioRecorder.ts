import { AppState } from 'react-native';

import { convertDecibelsToLevel } from '../../../src/services/audioLevel';
import { createTemporaryPath } from '../../../src/services/filePaths';
import {
  RECORDING_PROGRESS_INTERVAL_MS,
  type AudioRecorder,
  type Recording,
} from '../../../src/services/platformServices';
import { encodeWav } from './encodeWav';
import { writeStoredFile } from './fileStore';

const WAV_SAMPLE_RATE = 16_000;

// Browser audio processing suppresses sustained vowels, which the analyzer measures.
function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return convertDecibelsToLevel(10 * Math.log10(meanSquare));
}

// MediaRecorder produces WebM, which the server refuses because iOS cannot play it.
async function saveAsWav(encodedAudio: Blob): Promise<Recording> {
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: WAV_SAMPLE_RATE });
  const audio = await decoder.decodeAudioData(await encodedAudio.arrayBuffer());
  const wav = encodeWav(audio.getChannelData(0), WAV_SAMPLE_RATE);
  const path = createTemporaryPath('recording.wav');
  await writeStoredFile(path, new Blob([wav], { type: 'audio/wav' }));
  return { path, durationSeconds: audio.duration };
}

export const audioRecorder: AudioRecorder = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  async requestPermission() {
    try {
      closeMicrophone(await openMicrophone());
      return 'granted';
    } catch {
      return 'denied';
    }
  },

  async start({ onProgress, onInterrupted }) {
    const stream = await openMicrophone();
    const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 128_000 });
    const encodedAudio = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = (event) => resolve(event.data);
    });
    recorder.start();
    const startTime = performance.now();

    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const progressTimer = setInterval(() => {
      const durationSeconds = (performance.now() - startTime) / 1000;
      onProgress({ durationSeconds, level: measureLevel(analyser) });
    }, RECORDING_PROGRESS_INTERVAL_MS);

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') onInterrupted();
    });

    let hasEnded = false;
    async function endSession(): Promise<void> {
      hasEnded = true;
      clearInterval(progressTimer);
      appStateSubscription.remove();
      recorder.stop();
      closeMicrophone(stream);
      await audioContext.close();
    }

    return {
      async stop() {
        if (hasEnded) throw new Error('The recording session has already ended');
        await endSession();
        return saveAsWav(await encodedAudio);
      },
      async cancel() {
        if (!hasEnded) await endSession();
      },
    };
  },
};
