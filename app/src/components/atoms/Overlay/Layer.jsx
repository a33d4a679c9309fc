import { Modal, Platform } from 'react-native';

/** On Android and the web, modals stack in the order opened and handle Back, Escape and focus. */
export function Layer({ label, covered, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A browser's covered modal loses its role but stays in the page.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
