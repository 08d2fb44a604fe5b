export const editorImport = {};
