import type {BookStatus} from '../../api/models';
import type {FieldProps} from '../../components/Field';

export const BOOK_STATUSES = [
  'reading',
  'read',
] as const satisfies BookStatus[];

/** The props of the status field of either platform. */
export interface StatusFieldProps extends FieldProps {
  value: BookStatus;
  onChange: (status: BookStatus) => void;
}
