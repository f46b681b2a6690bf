/** The metal of a streak medal, from its highlight to its shade. */
export const MEDAL_COLORS = {
  gold: { light: '#FEF3C7', base: '#FBBF24', dark: '#D97706' },
  silver: { light: '#F1F5F9', base: '#CBD5E1', dark: '#94A3B8' },
} as const;

export const CONFETTI_COLORS = ['#FDE047', '#5EEAD4', '#FDA4AF', '#FFFFFF', '#93C5FD', '#FDBA74'] as const;
