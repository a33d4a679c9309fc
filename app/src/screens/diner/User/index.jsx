export const UserScreen = () => null;
