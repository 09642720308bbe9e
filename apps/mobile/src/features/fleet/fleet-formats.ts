/** Stands for a figure that has not been read from the server. */
export const UNKNOWN_FIGURE = '–';
