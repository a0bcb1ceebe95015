import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, sizes, spacing} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {MatchedText} from '../MatchedText';
import {Touchable} from '../Touchable';

interface TipPassageProps {
  highlightText: string;
  /** Applies until the user toggles the passage. */
  isExpandedByDefault: boolean;
  searchTerms?: readonly string[];
}

/** The collapsible full text of an imported highlight. */
export function TipPassage({
  highlightText,
  isExpandedByDefault,
  searchTerms,
}: TipPassageProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isExpanded = isExpandedByDefault, setIsExpanded] = useState<boolean>();

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}>
        <AppText variant="label" color="primary">
          {t(isExpanded ? 'library.tip.collapse' : 'library.tip.expand')}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={20}
          color="primary"
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.passage}>
          <MatchedText
            variant="tipCompact"
            text={highlightText}
            searchTerms={searchTerms}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toggle: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  passage: {
    marginTop: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.headerAccent,
  },
}));
