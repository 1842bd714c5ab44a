export const editorScreens = null;
