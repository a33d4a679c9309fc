export const FindFriendsScreen = () => null;
