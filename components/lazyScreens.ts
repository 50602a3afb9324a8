// Imported only by `useLazyScreens`. The screens share one entry, because Metro moves the code that
// two lazy entries have in common into a bundle that loads at start-up.
export { SearchScreen } from "./search/SearchScreen";
