import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import * as v from "valibot";
import { placeNameSchema, type Place } from "@/almanac/places/place";
import { useIsScreenVisible } from "@/contexts/useIsScreenVisible";
import { usePlaceActions } from "@/contexts/usePlaces";
import { ConfirmDialog } from "../forms/ConfirmDialog";
import { TextField } from "../forms/TextField";

/** Saves a valid name when editing ends, and asks before the user leaves with an invalid one. */
export function PlaceNameField({ place }: { place: Place }) {
  const navigation = useNavigation();
  const isScreenVisible = useIsScreenVisible();
  const { updatePlace } = usePlaceActions();
  const [draft, setDraft] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const parsedName = v.safeParse(placeNameSchema, draft ?? place.name);
  const errorMessage = parsedName.issues?.[0].message;

  function saveDraft() {
    if (draft === null || !parsedName.success) return;
    updatePlace(place.id, { name: parsedName.output });
    setDraft(null);
  }

  // The field gets no blur event when the screen closes or the app moves to the background.
  const saveLatestDraft = useEffectEvent(saveDraft);
  useEffect(() => () => saveLatestDraft(), [isScreenVisible]);

  usePreventRemove(!parsedName.success, ({ data }) => setBlockedAction(data.action));

  return (
    <>
      <TextField
        label="Name"
        enterKeyHint="done"
        value={draft ?? place.name}
        errorMessage={errorMessage}
        onChangeText={setDraft}
        onBlur={saveDraft}
      />
      {blockedAction && (
        <ConfirmDialog
          title="Discard the new name?"
          description={`It can’t be saved, so this place would stay “${place.name}”.`}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
