/** How far a photo is enlarged, and how far its middle is from the frame's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface Frame {
  width: number;
  height: number;
}

export interface Finger {
  pageX: number;
  pageY: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 8;

const within = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** Enlarges about the frame's middle and then shifts, but never past the photo's edge. */
export function zoomed(zoom: Zoom, frame: Frame, factor: number, shift = { x: 0, y: 0 }): Zoom {
  const scale = within(zoom.scale * factor, 1, MAX_SCALE);
  const along = (offset: number, moved: number, side: number): number => {
    const slack = ((scale - 1) * side) / 2;
    return within((offset * scale) / zoom.scale + moved, -slack, slack) + 0;
  };
  return { scale, x: along(zoom.x, shift.x, frame.width), y: along(zoom.y, shift.y, frame.height) };
}

const spreadOf = ([a, b]: Finger[]): number =>
  a && b ? Math.max(1, Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY)) : 1;
const middleOf = (fingers: Finger[], axis: keyof Finger): number =>
  fingers.reduce((sum, finger) => sum + finger[axis], 0) / fingers.length;

/** One finger drags, and two pinch. A finger that lands or lifts moves nothing. */
export function followFingers(zoom: Zoom, frame: Frame, before: Finger[], after: Finger[]): Zoom {
  if (before.length !== after.length || after.length === 0) return zoom;
  const moved = (axis: keyof Finger): number => middleOf(after, axis) - middleOf(before, axis);
  return zoomed(zoom, frame, spreadOf(after) / spreadOf(before), { x: moved('pageX'), y: moved('pageY') });
}
