import { FakePushGateway } from "../FakePushGateway";

export const createPreviewPushGateway = () => new FakePushGateway();
