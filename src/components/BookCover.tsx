import type {ReactNode} from 'react';
import {Text, View} from 'react-native';
import {createThemedStyles, fonts} from '../theme';
import {getCoverColor, getCoverInitial} from '../utils/bookCovers';

const HEIGHT_TO_WIDTH_RATIO = 1.45;
const MIN_WIDTH_WITH_TITLE = 64;

interface BookCoverProps {
  title: string;
  width: number;
}

/** A generated cover. A narrow one shows the title's initial, a wide one the title. */
export function BookCover({title, width}: BookCoverProps): ReactNode {
  const styles = useStyles();
  const showsTitle = width >= MIN_WIDTH_WITH_TITLE;
  const fontSize = Math.round(width * (showsTitle ? 0.13 : 0.42));

  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        {
          width,
          height: Math.round(width * HEIGHT_TO_WIDTH_RATIO),
          backgroundColor: getCoverColor(title),
        },
      ]}>
      <View style={styles.spine} />
      <Text
        allowFontScaling={false}
        numberOfLines={5}
        style={[
          styles.text,
          {fontSize, lineHeight: Math.round(fontSize * 1.35)},
        ]}>
        {showsTitle ? title : getCoverInitial(title)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: 3,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
  },
  spine: {
    alignSelf: 'stretch',
    width: '8%',
    minWidth: 4,
    borderRightWidth: 1,
    borderRightColor: colors.coverCrease,
    backgroundColor: colors.coverSpine,
  },
  text: {
    flex: 1,
    paddingHorizontal: '4%',
    textAlign: 'center',
    fontFamily: fonts.serifSemiBold,
    color: colors.onCover,
  },
}));
