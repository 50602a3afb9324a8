// The controls are in storage, so that the workbench and the app share them across browser tabs.
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { PHONE_CONTROLS_KEY, phoneControlsSchema, type PhoneControls } from "./phoneControls";

export async function readPhoneControls(): Promise<PhoneControls> {
  const json = await AsyncStorage.getItem(PHONE_CONTROLS_KEY);
  return v.parse(phoneControlsSchema, JSON.parse(json ?? "{}"));
}

export async function updatePhoneControls(changes: Partial<PhoneControls>): Promise<void> {
  await AsyncStorage.mergeItem(PHONE_CONTROLS_KEY, JSON.stringify(changes));
}
