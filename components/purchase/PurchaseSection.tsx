import { View } from "react-native";
import { useIsBillingAvailable } from "@/contexts/usePurchase";
import { AppText } from "../AppText";
import { ValueRow } from "../ValueRow";
import { PurchaseControls } from "./PurchaseControls";

/** The purchase status, the offer and "Restore purchase". */
export function PurchaseSection() {
  const isBillingAvailable = useIsBillingAvailable();
  if (isBillingAvailable) return <PurchaseControls />;

  return (
    <View>
      <ValueRow label="Purchase" value="Unavailable" />
      <AppText color="secondaryText">
        Purchases are unavailable in a browser. Buy or restore in Ebbsky for iOS or Android.
      </AppText>
    </View>
  );
}
