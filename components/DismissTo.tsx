import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

/** Replaces the screen of a deleted item. Unlike `Redirect`, it reuses `href` from the history. */
export function DismissTo({ href }: { href: string }) {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}
