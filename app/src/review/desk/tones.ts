/** Each sound's notes, in hertz. They differ in pitch and rhythm, so that nobody need look up from the box. */
export const TONES = {
  tick: [1760],
  done: [1175, 1568, 2093],
  look: [880, 880],
  wrong: [294, 220, 220],
};
export type Sound = keyof typeof TONES;

export const NOTE_SECONDS = 0.09;
