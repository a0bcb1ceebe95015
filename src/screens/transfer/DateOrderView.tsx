import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateOrder} from '../../api/generated';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StateView} from '../../components/StateView';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];

interface DateOrderViewProps {
  onSelect: (dateOrder: DateOrder) => void;
}

export function DateOrderView({onSelect}: DateOrderViewProps): ReactNode {
  const {t} = useTranslation();

  return (
    <ScrollScreen>
      <StateView
        icon="calendar-question-outline"
        title={t('transfer.dateOrder.title')}
        message={t('transfer.dateOrder.message')}>
        {DATE_ORDERS.map(dateOrder => (
          <Button
            key={dateOrder}
            label={t(`transfer.dateOrder.${dateOrder}`)}
            variant="secondary"
            onPress={() => onSelect(dateOrder)}
          />
        ))}
      </StateView>
    </ScrollScreen>
  );
}
