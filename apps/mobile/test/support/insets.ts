/** A notch and a home bar, taller than any padding of the app's own, so that none can pass for them. */
export const INSETS = { top: 59, bottom: 48, left: 0, right: 0 };
