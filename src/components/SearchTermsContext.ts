import {createContext} from 'react';

/**
 * The terms, from `parseSearchTerms`, that `MatchedText` marks. As a context,
 * a keystroke renders only the marked texts and not the rows around them.
 */
export const SearchTermsContext = createContext<readonly string[]>([]);
