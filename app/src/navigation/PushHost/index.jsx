import { useEffect } from 'react';
import { haptics } from '../../services/haptics';
import { dismissPush } from '../../services/push/delivery';
import { usePush } from '../../stores/push';
import { BookingCancelledDialog } from './BookingCancelledDialog';
import { PermissionDialog } from './PermissionDialog';
import { SeatOpenedDialog } from './SeatOpenedDialog';
import { CalledDialog, LostPlaceDialog } from './WaitlistDialog';

const DIALOGS = {
  seatOpened: { Dialog: SeatOpenedDialog, buzz: haptics.success },
  bookingCancelled: { Dialog: BookingCancelledDialog, buzz: haptics.warning },
  waitlistCalled: { Dialog: CalledDialog, buzz: haptics.success },
  waitlistSkipped: { Dialog: LostPlaceDialog, buzz: haptics.warning },
  waitlistCancelled: { Dialog: LostPlaceDialog, buzz: haptics.warning },
};

function Notification({ notification }) {
  const { Dialog, buzz } = DIALOGS[notification.kind];
  useEffect(() => {
    notification.onShown();
    buzz();
  }, [notification, buzz]);
  return <Dialog notification={notification} onClose={() => dismissPush(notification.id)} />;
}

/** Shows notifications one at a time, over whichever screen is open. */
export function PushHost() {
  const notification = usePush((state) => state.queue[0]);
  const explaining = usePush((state) => state.explaining);
  if (notification) return <Notification key={notification.id} notification={notification} />;
  return explaining ? <PermissionDialog /> : null;
}
