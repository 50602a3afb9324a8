import axios from "axios";
import type { ControlState, ControlUpdate } from "./controls";

/** Controls the provider stand-ins at `providersUrl` from another process. */
export function createControlClient(providersUrl: string) {
  const url = `${providersUrl}/control`;
  return {
    async getState() {
      return (await axios.get<ControlState>(url)).data;
    },
    async updateControls(update: ControlUpdate) {
      return (await axios.patch<ControlState>(url, update)).data;
    },
  };
}

export type ControlClient = ReturnType<typeof createControlClient>;
