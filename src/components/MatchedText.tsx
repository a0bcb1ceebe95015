import {useContext, type ReactNode} from 'react';
import {Text} from 'react-native';
import {createThemedStyles} from '../theme';
import {splitByMatches} from '../utils/searchText';
import {AppText, type AppTextProps} from './AppText';
import {SearchTermsContext} from './SearchTermsContext';

interface MatchedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
}

/** Text in which each occurrence of a search term is marked. */
export function MatchedText({text, ...textProps}: MatchedTextProps): ReactNode {
  const styles = useStyles();
  const searchTerms = useContext(SearchTermsContext);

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
