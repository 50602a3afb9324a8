import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { MINUTE_MS } from "@/utils/time";
import type { BackgroundScheduler } from "../backgroundScheduler";

const TASK_NAME = "ebbsky-refresh";

async function registerTask(minIntervalMs: number): Promise<void> {
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: minIntervalMs / MINUTE_MS });
}

export const expoBackgroundScheduler: BackgroundScheduler = {
  scheduleTask(task, minIntervalMs) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
    void registerTask(minIntervalMs);
  },
};
