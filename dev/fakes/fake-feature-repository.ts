export class FakeFeatureRepository {}
