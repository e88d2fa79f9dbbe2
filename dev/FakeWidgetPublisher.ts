export class FakeWidgetPublisher {}
