export function useDeviceRegistration(): void {}
