import { useState } from "react";
import { View } from "react-native";
import type { Place } from "@/almanac/places/place";
import { usePlaceActions } from "@/contexts/usePlaces";
import { AppText } from "../AppText";
import { ConfirmDialog } from "../forms/ConfirmDialog";
import { OpenSettingsButton } from "../OpenSettingsButton";
import { TextButton } from "../TextButton";

export function DeletePlaceButton({ place }: { place: Place }) {
  const { deletePlace } = usePlaceActions();
  const [isConfirming, setIsConfirming] = useState(false);

  if (place.isCurrentLocation) {
    return (
      <View>
        <AppText color="secondaryText">
          This place follows you, and its name and station change when you travel. To remove it,
          turn off location access for Ebbsky.
        </AppText>
        <OpenSettingsButton />
      </View>
    );
  }
  return (
    <>
      <TextButton label="Delete place" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${place.name}?`}
          description="Its settings and saved weather are deleted with it."
          confirmLabel="Delete"
          onConfirm={() => deletePlace(place.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
