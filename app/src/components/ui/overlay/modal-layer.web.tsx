import { Modal } from "react-native";

import type { ModalLayerProps } from "./modal-layer";

/** On the web, Modal holds the keyboard's focus and closes on Escape, which a portal does not. */
export const ModalLayer = ({ label, onClose, children }: ModalLayerProps) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);
