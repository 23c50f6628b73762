import { NOTE_SECONDS, type Sound, TONES } from './tones';

let audio: AudioContext | undefined;

export function play(sound: Sound): void {
  audio ??= new AudioContext();
  if (audio.state === 'suspended') void audio.resume();
  for (const [place, frequency] of TONES[sound].entries()) {
    const start = audio.currentTime + place * NOTE_SECONDS;
    const note = new OscillatorNode(audio, { frequency, type: 'triangle' });
    const fade = new GainNode(audio);
    fade.gain.setValueAtTime(0.4, start).linearRampToValueAtTime(0, start + NOTE_SECONDS);
    note.connect(fade).connect(audio.destination);
    note.start(start);
    note.stop(start + NOTE_SECONDS);
  }
}
