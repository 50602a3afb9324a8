/** The smallest and the largest Apple Watch, with their widget sizes, in points. */
export const WATCH_CASES = [
  {
    name: "40 mm",
    screen: { width: 162, height: 197 },
    cornerRadius: 28,
    circular: { width: 42, height: 42 },
    corner: { width: 32, height: 32 },
    inline: { width: 150, height: 18 },
    rectangular: { width: 150, height: 57 },
    smartStack: { width: 152, height: 69.5 },
  },
  {
    name: "49 mm",
    screen: { width: 205, height: 251 },
    cornerRadius: 54,
    circular: { width: 50, height: 50 },
    corner: { width: 38, height: 38 },
    inline: { width: 180, height: 22 },
    rectangular: { width: 178, height: 70 },
    smartStack: { width: 191, height: 81.5 },
  },
] as const;

export type WatchCase = (typeof WATCH_CASES)[number];
