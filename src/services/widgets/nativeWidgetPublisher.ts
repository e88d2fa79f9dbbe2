export const nativeWidgetPublisher = {};
