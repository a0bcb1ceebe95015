import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, spacing} from '../../theme';
import type {CandidateFormValues} from './candidateForm';

interface CandidateCardProps {
  control: Control<CandidateFormValues>;
  index: number;
  text: string;
  onEdit: () => void;
}

export function CandidateCard({
  control,
  index,
  text,
  onEdit,
}: CandidateCardProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {field} = useController({
    control,
    name: `candidates.${index}.selected`,
  });
  const isSelected = field.value;

  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role="checkbox"
        aria-label={text}
        aria-checked={isSelected}
        onPress={() => field.onChange(!isSelected)}
        style={styles.checkbox}>
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
        <AppText variant="tipCompact" style={styles.text}>
          {text}
        </AppText>
      </Touchable>
      <IconButton
        icon="pencil-outline"
        label={t('pro.candidates.edit', {position: index + 1})}
        onPress={onEdit}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    padding: 0,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selected: {borderColor: colors.primary},
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    paddingRight: 0,
  },
  text: {flex: 1},
}));
