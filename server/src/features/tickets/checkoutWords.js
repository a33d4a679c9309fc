function daysIn(locale) {
  const format = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  return (date) => format.format(new Date(date));
}

// Each outcome is a heading and the line under it.
export const WORDS = {
  en: {
    title: 'Checkout',
    test: 'This is a test checkout. No card is needed and no money moves.',
    original: 'Original price',
    total: 'Total',
    valid: 'Valid',
    day: daysIn('en-GB'),
    won: (amount) => `₩${amount}`,
    pay: (price) => `Pay ${price}`,
    decline: 'Decline the payment',
    held: (time) => `Your ticket is held until ${time}, Korea time.`,
    lapsed: 'Your hold has ended. You can still pay if a ticket is left.',
    close: 'Close this page to go back to Binjari.',
    outcomes: {
      paid: ['Paid', 'Your code is in My tickets.'],
      redeemed: ['Already used', 'This ticket has been redeemed.'],
      refunded: ['Refunded', 'This ticket has been refunded.'],
      unused: ['Expired', 'The last day of this ticket has passed.'],
      declined: ['Payment declined', 'You were not charged.'],
      soldOut: ['Sold out', 'The last ticket went after your hold ended. You were not charged.'],
      offSale: ['This deal has ended', 'You were not charged.'],
      cancelled: ['Purchase cancelled', 'You were not charged.'],
      unknown: ['This link does not work', 'Open the checkout again from My tickets.'],
    },
  },
  ko: {
    title: '결제',
    test: '테스트 결제예요. 카드가 필요 없고 실제로 결제되지 않아요.',
    original: '정가',
    total: '결제 금액',
    valid: '사용 기간',
    day: daysIn('ko'),
    won: (amount) => `${amount}원`,
    pay: (price) => `${price} 결제하기`,
    decline: '결제 거절하기',
    held: (time) => `한국 시간 ${time}까지 티켓을 맡아 둘게요.`,
    lapsed: '결제 대기 시간이 지났어요. 티켓이 남아 있으면 결제할 수 있어요.',
    close: '이 창을 닫고 빈자리로 돌아가 주세요.',
    outcomes: {
      paid: ['결제가 끝났어요', '내 티켓에서 코드를 확인할 수 있어요.'],
      redeemed: ['이미 사용한 티켓이에요', '식당에서 사용 처리됐어요.'],
      refunded: ['환불된 티켓이에요', '결제 금액을 돌려드렸어요.'],
      unused: ['만료된 티켓이에요', '사용 기간이 지났어요.'],
      declined: ['결제가 거절됐어요', '청구된 금액은 없어요.'],
      soldOut: ['매진됐어요', '대기 시간이 지난 뒤 마지막 티켓이 팔렸어요. 청구된 금액은 없어요.'],
      offSale: ['판매가 끝났어요', '청구된 금액은 없어요.'],
      cancelled: ['구매를 취소했어요', '청구된 금액은 없어요.'],
      unknown: ['열 수 없는 링크예요', '내 티켓에서 결제 창을 다시 열어 주세요.'],
    },
  },
};
