export class FakeCheckRepository {}
