export type PushGateway = object;
