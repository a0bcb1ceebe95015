import {useRecyclingState} from '@shopify/flash-list';
import {useContext, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Tip} from '../../api/models';
import {createThemedStyles, sizes, spacing} from '../../theme';
import {containsAllTerms, foldText} from '../../utils/searchText';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {MatchedText} from '../MatchedText';
import {SearchTermsContext} from '../SearchTermsContext';
import {Touchable} from '../Touchable';
import {TipNote} from './TipNote';

interface TipContentProps {
  tip: Tip;
  isCompact: boolean;
  /** If set, the text is a button with these props. */
  buttonProps?: ComponentProps<typeof Touchable>;
}

/** True until the user rewrites the text that an import cut from the passage. */
function isPassageOpening({text, highlightText}: Tip): boolean {
  return highlightText?.startsWith(text.replace(/…$/, '')) ?? false;
}

/** A tip's text, its collapsible imported passage and its note. */
export function TipContent({
  tip,
  isCompact,
  buttonProps,
}: TipContentProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const searchTerms = useContext(SearchTermsContext);
  const hasPassage = tip.highlightText !== null;
  const hasMatchInPassage =
    hasPassage && !containsAllTerms(foldText(tip.text), searchTerms);
  const [isExpanded = hasMatchInPassage, setIsExpanded] = useRecyclingState<
    boolean | undefined
  >(undefined, [tip.id]);
  const passage = isExpanded ? tip.highlightText : null;
  const text = passage !== null && isPassageOpening(tip) ? passage : tip.text;

  const textElement = (
    <MatchedText
      testID="tip-text"
      variant={isCompact ? 'tipCompact' : 'tip'}
      color={tip.isHidden ? 'textSecondary' : 'text'}
      text={text}
    />
  );

  return (
    <>
      {buttonProps ? (
        <Touchable {...buttonProps}>{textElement}</Touchable>
      ) : (
        textElement
      )}
      {passage !== null && passage !== text && (
        <View style={styles.passage}>
          <MatchedText variant="tipCompact" text={passage} />
        </View>
      )}
      {hasPassage && (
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
      )}
      {tip.note !== null && <TipNote note={tip.note} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  passage: {
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.headerAccent,
  },
  toggle: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
}));
