import { AudioModule } from 'expo-audio';

import type { MicrophoneMeter } from '@/services/device';

/** The level, in dBFS, that is shown as silence. */
const SILENCE_DB = -60;

function calculateLevel(samples: Float32Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  const levelDb = 10 * Math.log10(meanSquare);
  return levelDb > SILENCE_DB ? Math.min(1, 1 - levelDb / SILENCE_DB) : 0;
}

/** It reads a stream rather than a recorder, so no audio is written to the phone. */
export const microphoneMeter: MicrophoneMeter = {
  async startMetering(onLevel) {
    const stream = new AudioModule.AudioStream({
      // iOS keeps this as the audio session's preferred rate, so a lower one would degrade playback.
      sampleRate: 48_000,
      channels: 1,
      encoding: 'float32',
    });
    const subscription = stream.addListener('audioStreamBuffer', ({ data }) => {
      onLevel(calculateLevel(new Float32Array(data)));
    });
    await stream.start();
    return async () => {
      subscription.remove();
      stream.stop();
      stream.release();
    };
  },
};
