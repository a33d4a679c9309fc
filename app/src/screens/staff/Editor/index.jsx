export const EditorScreen = () => null;
