import { beforeEach } from '@jest/globals';
import { defineExpoModule } from '../support/native-registry';

export const speaker = {};

beforeEach(() => {
  speaker.toneCount = 0;
});

defineExpoModule('ExpoAudio', () => ({
  AudioPlayer: class {
    async seekTo() {}

    play() {
      speaker.toneCount++;
    }
  },
  AudioRecorder: class {},
  async setAudioModeAsync() {},
  async preload() {},
}));
