import type { PropsWithChildren } from "react";
import { Modal } from "react-native";

interface AppModalProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** A full-screen modal in any orientation. It is open for as long as it is mounted. */
export function AppModal({ label, onClose, children }: AppModalProps) {
  return (
    <Modal
      aria-label={label}
      transparent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
