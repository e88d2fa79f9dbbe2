export const FakeLakeMap = () => null;
