export class FakeEditorRepository {}
