export default {
  en: {
    channel: 'Seats, waitlists and bookings',
    seatOpened: {
      title: 'A seat just opened',
      title_taken: 'That seat was just taken',
      title_started: 'That time has passed',
      title_booked: 'You have this seat',
      lost: 'Sorry you missed it. Your alert has ended, but one tap sets it again.',
    },
    bookingCancelled: { title: 'The restaurant cancelled your booking' },
    waitlistCalled: {
      title: "It's your turn",
      text: 'Please come in by {{time}}.',
    },
    waitlistSkipped: {
      title: 'Your turn has passed',
      text: 'The restaurant waited {{skipAfterMinutes}} minutes, then moved on. You can join again while its waitlist is open.',
    },
    waitlistCancelled: {
      title: 'The restaurant cancelled your wait',
      text: 'You are no longer on its waitlist.',
    },
    viewTicket: 'View ticket',
    book: 'Book {{time}}',
    watchAgain: 'Alert me again',
    watching: "You're watching again. We'll tell you when a seat opens.",
    watchingAndOpen: "You're watching again, and a time in your window is open right now.",
    stillOpen: 'Still free that day: {{times}}',
    otherTimes: 'See other times',
    permission: {
      title: 'Know the moment a seat opens',
      text: 'Allow notifications and we will tell you when a seat opens, your turn comes or a restaurant cancels. Without them, you will only see it in My plans.',
      accept: 'Continue',
    },
  },
  ko: {
    channel: '빈자리, 웨이팅, 예약',
    seatOpened: {
      title: '방금 빈자리가 났어요',
      title_taken: '아쉽게도 방금 마감됐어요',
      title_started: '이미 시작된 시간이에요',
      title_booked: '이미 예약한 자리예요',
      lost: '이번 알림은 끝났어요. 다시 신청하면 다음 빈자리도 바로 알려 드릴게요.',
    },
    bookingCancelled: { title: '식당에서 예약을 취소했어요' },
    waitlistCalled: {
      title: '입장할 차례예요',
      text: '{{time}}까지 식당으로 와 주세요.',
    },
    waitlistSkipped: {
      title: '순서가 지나갔어요',
      text: '호출 후 {{skipAfterMinutes}}분이 지나 다음 팀으로 넘어갔어요. 접수 중이면 다시 등록할 수 있어요.',
    },
    waitlistCancelled: {
      title: '식당에서 웨이팅을 취소했어요',
      text: '대기 명단에서 빠졌어요.',
    },
    viewTicket: '내 웨이팅 보기',
    book: '{{time}} 예약',
    watchAgain: '다시 알림 받기',
    watching: '다시 신청했어요. 자리가 나면 알려 드릴게요.',
    watchingAndOpen: '다시 신청했어요. 원하는 시간대에 지금 예약할 수 있는 자리도 있어요.',
    stillOpen: '같은 날 예약 가능: {{times}}',
    otherTimes: '다른 시간 보기',
    permission: {
      title: '자리가 나면 바로 알려 드릴게요',
      text: '알림을 허용하면 빈자리가 났을 때, 입장할 차례가 됐을 때, 식당에서 예약을 취소했을 때 알려 드려요. 허용하지 않으면 내 일정에서만 확인할 수 있어요.',
      accept: '계속',
    },
  },
};
