import { router } from "expo-router";
import { useState } from "react";
import { useAreWidgetsAvailable, useWidgetActions } from "@/contexts/useWidgetConfigs";
import { DismissTo } from "../DismissTo";
import { FormScreen } from "../forms/FormScreen";
import { TextButton } from "../TextButton";
import { WidgetForm } from "./WidgetForm";

export function NewWidgetScreen() {
  const isAvailable = useAreWidgetsAvailable();
  const { createWidgetConfig, saveWidgetConfig } = useWidgetActions();
  const [draft, setDraft] = useState(createWidgetConfig);

  function handleSave() {
    saveWidgetConfig(draft);
    router.dismissTo("/widgets");
  }

  if (!isAvailable) return <DismissTo href="/widgets" />;
  return (
    <FormScreen title="New widget">
      <WidgetForm config={draft} onChange={setDraft}>
        <TextButton label="Save widget" color="accent" onPress={handleSave} />
      </WidgetForm>
    </FormScreen>
  );
}
