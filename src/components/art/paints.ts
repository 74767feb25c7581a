/** The colours that several drawings share and the interface does not use. */
export const PAINTS = {
  wood: '#7a5636',
  clay: '#b9814d',
  lamplight: '#ffe9a8',
  turquoise: '#1fb5a3',
} as const;
