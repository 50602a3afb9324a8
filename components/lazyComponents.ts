// The components that the first paint does not need. They share one entry, because Metro moves the
// code that two lazy entries have in common into a bundle that loads at start-up.
export { AppRouter } from "./launch/AppRouter";
export { AnimatedDrawing } from "./scene/AnimatedDrawing";
