import {useState, type ReactNode} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useAppDispatch} from '../store/hooks';
import {syncNow} from '../store/sync/thunks';
import {useColors} from '../theme';

/** On Android, `ScrollView` passes its `style` and content to the control as props. */
type SyncRefreshControlProps = Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
>;

/** A pull-to-refresh control that synchronizes with the server. */
export function SyncRefreshControl(props: SyncRefreshControlProps): ReactNode {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      tintColor={colors.textSecondary}
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
    />
  );
}
