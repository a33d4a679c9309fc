export default {
  en: {
    title: 'Settings',
    permissions: 'Permissions',
    continue: 'Continue',
    openSystem: 'Open settings',
    inBrowser: "To change it, open this site's permissions beside your browser's address bar.",
    states: {
      granted: 'Allowed',
      denied: 'Not allowed',
      undetermined: 'Not asked',
      unavailable: 'Unavailable',
      unneeded: 'Not needed',
    },
    notifications: {
      title: 'Notifications',
      use: 'Open seats and your turn',
      reason:
        'We tell you when a seat opens, your turn comes or a restaurant cancels. Without notifications, you will only see it in My plans.',
    },
    location: {
      title: 'Location',
      use: 'Restaurants near you',
      reason:
        'Location shows nearby restaurants and how far they are. Your exact position never leaves this device.',
    },
    photos: {
      title: 'Photos',
      use: 'Review and profile photos',
      reason:
        'Photos can be added to your reviews and your profile. Only the ones you pick are uploaded.',
    },
    saving: {
      title: 'Saving photos',
      use: 'Keep a photo from a review',
      reason: 'A review photo that you choose to save is added to your photo library.',
    },
    contacts: {
      title: 'Contacts',
      use: 'Friends to follow',
      reason:
        'Contacts help you find friends to follow. Numbers are scrambled on your phone, and we keep none.',
    },
    silenced: 'Nothing is sent to this phone until you allow notifications under Permissions.',
    notifySeats: { title: 'Vacancy alerts', detail: 'When a seat you are watching opens' },
    notifyWaitlist: { title: 'Waitlists', detail: 'When you are called or skipped' },
    notifyBookings: { title: 'Bookings', detail: 'When a restaurant cancels' },
    notifyByMessage: {
      title: 'Text me when the app is closed',
      title_mail: 'E-mail me when the app is closed',
      detail: 'For an open seat or your turn',
    },
    deleteAccount: 'Delete account',
    deletion: {
      title: 'Delete your account?',
      final: "This happens at once and can't be undone.",
      restaurant:
        "Your restaurant is hidden, and everyone who shares this account is signed out. Its guests' upcoming bookings and waitlist places are cancelled with notice, and their unused tickets are refunded.",
      plans: 'Your upcoming bookings, waitlist places and vacancy alerts are cancelled.',
      tickets: 'Your unused tickets are refunded.',
      reviews: 'Your reviews stay, without your name.',
      personal: 'Your phone or e-mail, profile photo, follows and saved restaurants are erased.',
      keep: 'Keep account',
      done: 'Your account was deleted',
    },
    errors: {
      last_operator: 'This is the only operator account. Add another operator before deleting it.',
    },
  },
  ko: {
    title: '설정',
    permissions: '접근 권한',
    continue: '계속',
    openSystem: '설정 열기',
    inBrowser: '브라우저 주소창 옆의 사이트 권한에서 바꿀 수 있어요.',
    states: {
      granted: '허용됨',
      denied: '허용 안 됨',
      undetermined: '요청 전',
      unavailable: '사용 불가',
      unneeded: '필요 없음',
    },
    notifications: {
      title: '알림',
      use: '빈자리와 입장 순서 안내',
      reason:
        '빈자리가 나거나, 입장 차례가 되거나, 식당에서 예약을 취소하면 알려 드려요. 허용하지 않으면 내 일정에서만 확인할 수 있어요.',
    },
    location: {
      title: '위치',
      use: '내 주변 식당 찾기',
      reason: '주변 식당과 거리를 보여 드려요. 정확한 위치는 이 기기 밖으로 나가지 않아요.',
    },
    photos: {
      title: '사진',
      use: '리뷰와 프로필 사진',
      reason: '리뷰와 프로필에 사진을 올릴 수 있어요. 직접 고른 사진만 올라가요.',
    },
    saving: {
      title: '사진 저장',
      use: '리뷰 사진 내려받기',
      reason: '저장을 누른 리뷰 사진을 앨범에 추가해요.',
    },
    contacts: {
      title: '연락처',
      use: '팔로우할 친구 찾기',
      reason:
        '연락처로 팔로우할 친구를 찾아 드려요. 전화번호는 휴대폰에서 알아볼 수 없게 바꾸고, 서버에 저장하지 않아요.',
    },
    silenced: '접근 권한에서 알림을 허용해야 이 휴대폰으로 알림이 와요.',
    notifySeats: { title: '빈자리 알림', detail: '기다리던 자리가 났을 때' },
    notifyWaitlist: { title: '웨이팅', detail: '호출되거나 순서가 넘어갔을 때' },
    notifyBookings: { title: '예약', detail: '식당에서 예약을 취소했을 때' },
    notifyByMessage: {
      title: '앱이 꺼져 있으면 문자로 받기',
      title_mail: '앱이 꺼져 있으면 이메일로 받기',
      detail: '빈자리와 입장 호출만 보내요',
    },
    deleteAccount: '회원 탈퇴',
    deletion: {
      title: '정말 탈퇴할까요?',
      final: '바로 처리되고, 되돌릴 수 없어요.',
      restaurant:
        '식당이 비공개로 바뀌고, 이 계정을 함께 쓰는 직원도 모두 로그아웃돼요. 손님의 예정된 예약과 웨이팅은 안내와 함께 취소되고, 사용하지 않은 티켓은 환불돼요.',
      plans: '예정된 예약, 웨이팅, 빈자리 알림이 취소돼요.',
      tickets: '사용하지 않은 티켓은 환불돼요.',
      reviews: '작성한 리뷰는 이름 없이 남아요.',
      personal: '전화번호나 이메일, 프로필 사진, 팔로우, 저장한 식당이 삭제돼요.',
      keep: '계속 이용하기',
      done: '탈퇴가 완료됐어요',
    },
    errors: {
      last_operator: '유일한 운영자 계정이에요. 다른 운영자를 추가한 뒤에 탈퇴할 수 있어요.',
    },
  },
};
