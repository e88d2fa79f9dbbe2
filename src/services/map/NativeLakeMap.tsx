export const NativeLakeMap = () => null;
