// iOS shows these in its own prompts. Android words its prompts itself.
module.exports = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Binjari finds restaurants near you and shows how far they are. Your exact position stays on this device.',
    NSContactsUsageDescription:
      'Binjari finds friends for you to follow. It sends only hashes of phone numbers, and no names.',
    NSPhotoLibraryUsageDescription:
      'Binjari uploads the photos that you choose for a review, your profile or your restaurant.',
    NSPhotoLibraryAddUsageDescription: 'Binjari saves the review photos that you choose.',
    NSLocalNetworkUsageDescription: 'Binjari connects to its server when that is on your network.',
  },
  ko: {
    NSLocationWhenInUseUsageDescription:
      '가까운 식당을 찾고 거리를 보여 드려요. 정확한 위치는 이 기기 밖으로 나가지 않아요.',
    NSContactsUsageDescription:
      '팔로우할 친구를 찾아 드려요. 전화번호는 해시로 바꿔서 보내고, 이름은 보내지 않아요.',
    NSPhotoLibraryUsageDescription: '직접 고른 사진을 리뷰, 프로필, 식당 소개에 올려요.',
    NSPhotoLibraryAddUsageDescription: '고른 리뷰 사진을 사진 보관함에 저장해요.',
    NSLocalNetworkUsageDescription: '같은 네트워크에 있는 빈자리 서버에 연결해요.',
  },
};
