export type EditorScreenParams = {
  Editor: undefined;
};
