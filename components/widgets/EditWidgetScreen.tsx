import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWidgetActions, useWidgetConfigs } from "@/contexts/useWidgetConfigs";
import { DismissTo } from "../DismissTo";
import { ConfirmDialog } from "../forms/ConfirmDialog";
import { FormScreen } from "../forms/FormScreen";
import { TextButton } from "../TextButton";
import { WidgetForm } from "./WidgetForm";

/** Saves each change as it is made. */
export function EditWidgetScreen() {
  const { configId } = useLocalSearchParams<{ configId: string }>();
  const config = useWidgetConfigs().find(({ id }) => id === configId);
  const { saveWidgetConfig, deleteWidgetConfig } = useWidgetActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  if (!config) return <DismissTo href="/widgets" />;
  return (
    <FormScreen title="Edit widget">
      <WidgetForm config={config} onChange={saveWidgetConfig}>
        <TextButton label="Delete widget" onPress={() => setIsConfirmingDelete(true)} />
      </WidgetForm>
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete this widget?"
          description="Wherever you added it in iOS, it will follow the app instead."
          confirmLabel="Delete"
          onConfirm={() => deleteWidgetConfig(config.id)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}
