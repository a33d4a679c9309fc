export default {
  en: {
    title: 'Find friends',
    privacy:
      'Phone numbers are scrambled on your phone before they are compared, and we keep none.',
    none: 'None of your contacts is here yet',
    noneHint: 'Friends appear once they sign in with a mobile number that you have saved.',
    undetermined: {
      title: 'See which friends are on Binjari',
      text: 'Binjari compares the phone numbers in your contacts with its members. They are scrambled on your phone first, names are never read, and we keep nothing.',
    },
    denied: {
      title: 'Contacts are turned off',
      text: 'Finding friends needs your contacts. You can still follow anyone by tapping their name on a review.',
    },
    unavailable: {
      title: 'Find friends in the phone app',
      text: "Contacts can't be read here. You can still follow anyone by tapping their name on a review.",
    },
    errors: { too_many_matches: "You've looked for friends too often today. Try again tomorrow." },
  },
  ko: {
    title: '친구 찾기',
    privacy: '전화번호는 휴대폰에서 알아볼 수 없게 바꾼 뒤에 비교하고, 서버에 저장하지 않아요.',
    none: '연락처에 있는 친구가 아직 없어요',
    noneHint: '저장해 둔 휴대폰 번호로 친구가 가입하면 여기에 보여요.',
    undetermined: {
      title: '빈자리를 쓰는 친구를 찾아보세요',
      text: '연락처의 전화번호를 회원 정보와 비교해요. 번호는 휴대폰에서 알아볼 수 없게 바꿔서 보내요. 이름은 읽지 않고, 아무것도 저장하지 않아요.',
    },
    denied: {
      title: '연락처 접근이 꺼져 있어요',
      text: '친구를 찾으려면 연락처 권한이 필요해요. 리뷰에서 닉네임을 누르면 권한 없이도 팔로우할 수 있어요.',
    },
    unavailable: {
      title: '친구 찾기는 앱에서 할 수 있어요',
      text: '여기서는 연락처를 읽을 수 없어요. 리뷰에서 닉네임을 누르면 누구든 팔로우할 수 있어요.',
    },
    errors: { too_many_matches: '오늘은 친구 찾기를 너무 많이 했어요. 내일 다시 시도해 주세요.' },
  },
};
