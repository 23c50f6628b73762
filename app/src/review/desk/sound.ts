import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import done from '../../../assets/sounds/done.wav';
import look from '../../../assets/sounds/look.wav';
import tick from '../../../assets/sounds/tick.wav';
import wrong from '../../../assets/sounds/wrong.wav';
import type { Sound } from './tones';

const { Success, Warning, Error: Failure } = NotificationFeedbackType;
const FILES = { tick, done, look, wrong };
const HAPTICS = { tick: Success, done: Success, look: Warning, wrong: Failure };

const players: Partial<Record<Sound, AudioPlayer>> = {};
let prepared: Promise<void> | undefined;

async function ring(sound: Sound): Promise<void> {
  // A reviewer's music plays on, and a phone that is set to silent only buzzes.
  prepared ??= setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  await prepared;
  players[sound] ??= createAudioPlayer(FILES[sound]);
  await players[sound].seekTo(0);
  players[sound].play();
}

/** The screen says the same, so a sound that fails is no loss. */
export function play(sound: Sound): void {
  void Promise.allSettled([ring(sound), notificationAsync(HAPTICS[sound])]);
}
