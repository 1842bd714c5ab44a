export class FakeSosRepository {}
