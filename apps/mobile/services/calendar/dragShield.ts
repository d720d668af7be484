/** A phone's gesture system keeps scrolling and taps away from a drag by itself. Only a browser needs help. */
export function shieldDrag(_dragging: boolean): void {}
