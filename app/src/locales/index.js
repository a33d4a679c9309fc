// Each file in this folder holds one area's words, so a new area needs no registering.
export const areaFiles = require.context('.', false, /^\.\/(?!index)\w+\.js$/);
