export const correctionCommands = {};
