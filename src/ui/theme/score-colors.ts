/** The riddle's squares, in both themes. The score in words always accompanies them. */
export const SCORE_COLORS = { green: '#3DB873', yellow: '#F5C431', gray: '#9A93AE' };
