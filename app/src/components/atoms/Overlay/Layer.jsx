import { Modal } from 'react-native';

/** On Android and the web, modals stack in the order opened and handle Back, Escape and focus. */
export function Layer({ label, covered, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
