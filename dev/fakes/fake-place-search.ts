export class FakePlaceSearch {}
