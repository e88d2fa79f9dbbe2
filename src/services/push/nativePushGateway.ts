export const nativePushGateway = {};
