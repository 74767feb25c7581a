import { createContext } from 'react';

/** The id of the chosen option. As a context, an answer redraws the tiles and not all around them. */
export const ChoiceContext = createContext<string | null>(null);
