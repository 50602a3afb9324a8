import { useEffect, useState } from "react";
import { AppText } from "@/components/AppText";
import {
  APP_STORE_STATUSES,
  ENTITLEMENTS,
  PHOTO_LIBRARY_STATUSES,
  PURCHASE_RESULTS,
  type PhoneControls,
} from "../standIns/phoneControls";
import { readPhoneControls, updatePhoneControls } from "../standIns/phoneControlsStorage";
import { Choice } from "./Choice";

export default function PhoneControlsPanel() {
  const [controls, setControls] = useState<PhoneControls | null>(null);

  useEffect(() => {
    const loadControls = () => void readPhoneControls().then(setControls);
    loadControls();
    // A purchase in the app's tab changes the entitlement.
    window.addEventListener("storage", loadControls);
    return () => window.removeEventListener("storage", loadControls);
  }, []);

  async function updateControls(changes: Partial<PhoneControls>) {
    await updatePhoneControls(changes);
    setControls(await readPhoneControls());
  }

  if (!controls) return null;
  return (
    <>
      <AppText color="secondaryText">
        The app reads the entitlement two seconds after it starts or its tab returns to the front.
      </AppText>
      <Choice
        label="Entitlement"
        options={ENTITLEMENTS}
        value={controls.entitlement}
        onChange={(entitlement) => updateControls({ entitlement })}
      />
      <Choice
        label="Result of the next purchase"
        options={PURCHASE_RESULTS}
        value={controls.purchaseResult}
        onChange={(purchaseResult) => updateControls({ purchaseResult })}
      />
      <Choice
        label="App store"
        options={APP_STORE_STATUSES}
        value={controls.appStoreStatus}
        onChange={(appStoreStatus) => updateControls({ appStoreStatus })}
      />
      <Choice
        label="Photo library"
        options={PHOTO_LIBRARY_STATUSES}
        value={controls.photoLibraryStatus}
        onChange={(photoLibraryStatus) => updateControls({ photoLibraryStatus })}
      />
    </>
  );
}
