import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {BookStatus} from '../../api/models';
import {Badge} from '../../components/Badge';

interface BookStatusBadgeProps {
  status: BookStatus;
}

export const BookStatusBadge = memo(
  ({status}: BookStatusBadgeProps): ReactNode => {
    const {t} = useTranslation();

    return (
      <Badge
        label={t(`library.status.${status}`)}
        tone={status === 'reading' ? 'primary' : 'neutral'}
      />
    );
  },
);
