import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../styles/theme';

/** A ScrollView's `refreshControl`, which spins until the promise from `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...scrollViewProps }) {
  const [isRefreshing, setRefreshing] = useState(false);

  function refreshContent() {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.gold}
      colors={[colors.gold]}
      progressBackgroundColor={colors.raised}
      {...scrollViewProps}
    />
  );
}
