import type {ReactNode} from 'react';
import {Text} from 'react-native';
import {createThemedStyles} from '../theme';
import {splitByMatches} from '../utils/searchText';
import {AppText, type AppTextProps} from './AppText';

interface MatchedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** Folded terms from `parseSearchTerms`. */
  searchTerms?: readonly string[];
}

/** Text in which each occurrence of a search term is marked. */
export function MatchedText({
  text,
  searchTerms = [],
  ...textProps
}: MatchedTextProps): ReactNode {
  const styles = useStyles();

  if (searchTerms.length === 0) {
    return <AppText {...textProps}>{text}</AppText>;
  }

  return (
    <AppText {...textProps}>
      {splitByMatches(text, searchTerms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {color: colors.onHeaderAccent, backgroundColor: colors.headerAccent},
}));
