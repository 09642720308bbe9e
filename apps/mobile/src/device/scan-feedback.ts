import { createAudioPlayer, preload, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import acceptedTone from '../../assets/scan-accepted.wav';
import unresolvedTone from '../../assets/scan-unresolved.wav';

const FEEDBACK = {
  accepted: { tone: acceptedTone, vibration: NotificationFeedbackType.Success },
  unresolved: { tone: unresolvedTone, vibration: NotificationFeedbackType.Error },
};
type ScanOutcome = keyof typeof FEEDBACK;

const players: Partial<Record<ScanOutcome, AudioPlayer>> = {};

/** Loads the tones into memory, so that they sound offline. They mix with other audio and ignore silent mode. */
export function prepareScanFeedback(): void {
  void Promise.allSettled([
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
    ...Object.values(FEEDBACK).map(({ tone }) => preload(tone)),
  ]);
}

async function playTone(outcome: ScanOutcome): Promise<void> {
  players[outcome] ??= createAudioPlayer(FEEDBACK[outcome].tone, { keepAudioSessionActive: true });
  await players[outcome].seekTo(0);
  players[outcome].play();
}

/** Sounds a tone and vibrates. A device that can do neither still scans, so failures are ignored. */
export function signalScan(outcome: ScanOutcome): void {
  void Promise.allSettled([playTone(outcome), notificationAsync(FEEDBACK[outcome].vibration)]);
}
