export class FakeRouteProvider {}
