import { StyleSheet, View } from "react-native";
import { usePreference } from "@/contexts/usePreferences";
import { useLockedFeatures, useOffer, usePurchaseActions } from "@/contexts/usePurchase";
import { AppText } from "../AppText";
import { TextButton } from "../TextButton";
import { SPACING } from "../theme";
import { useAnnouncement } from "../useAnnouncement";
import { ValueRow } from "../ValueRow";
import {
  describeOutcome,
  formatFeatureList,
  PENDING_TEXT,
  STORE_UNREACHABLE_TEXT,
} from "./purchaseText";

/** Requires billing to be available. */
export function PurchaseControls() {
  const isPurchased = usePreference("purchased");
  const features = formatFeatureList(useLockedFeatures());
  const { offer, retryOffer } = useOffer();
  const { outcome, isInProgress, purchaseUnlock, restorePurchase } = usePurchaseActions();
  const outcomeText = outcome && describeOutcome(outcome, isPurchased);
  useAnnouncement(isInProgress ? null : outcomeText);

  function getStatusText(): string | null {
    if (isInProgress) return "Waiting for the store…";
    if (outcomeText) return outcomeText;
    if (isPurchased) return null;
    if (!offer) return "Getting the price…";
    if (offer.isPending) return PENDING_TEXT;
    return offer.price === null ? STORE_UNREACHABLE_TEXT : null;
  }

  const statusText = getStatusText();
  return (
    <View style={styles.section}>
      <ValueRow label="Purchase" value={isPurchased ? "Unlocked" : "Not purchased"} />
      <AppText color="secondaryText">
        {isPurchased
          ? `Your purchase includes ${features}.`
          : `One purchase unlocks ${features}. No subscription, no account.`}
      </AppText>
      {!isPurchased && offer && (
        <TextButton
          color="accent"
          label={offer.price === null ? "Try again" : `Unlock for ${offer.price}`}
          disabled={isInProgress}
          onPress={offer.price === null ? retryOffer : purchaseUnlock}
        />
      )}
      <TextButton label="Restore purchase" disabled={isInProgress} onPress={restorePurchase} />
      {statusText !== null && <AppText role="status">{statusText}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
