/** The lantern, on a square canvas. Fill `path` with the even-odd rule. */
export const LANTERN = {
  canvasSize: 48,
  path: [
    // The ring, the roof, the glass, the flame and the foot.
    'M24 5a4 4 0 1 1 0 8a4 4 0 0 1 0-8zM24 7.2a1.8 1.8 0 1 0 0 3.6a1.8 1.8 0 0 0 0-3.6z',
    'M20.5 13h7l8.1 5.2c.8.5.4 1.8-.5 1.8H12.9c-.9 0-1.3-1.3-.5-1.8z',
    'M14.4 20h19.2l-3.3 17H17.7zM17.5 21l2.6 13.5h7.8L30.5 21z',
    'M24 23c1.7 2.3 3 4 3 6.2a3 3 0 0 1-6 0c0-2.2 1.3-3.9 3-6.2z',
    'M17 37h14a1.5 1.5 0 0 1 0 3h-4.5L24 43.5L21.5 40H17a1.5 1.5 0 0 1 0-3z',
  ].join(''),
} as const;
