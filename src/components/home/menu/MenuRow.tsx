import { ActivityIndicator } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui';
import { colors } from '@core/theme';

export function MenuRow({ busy, ...rowProps }: ListRowProps & { busy?: boolean }) {
  return (
    <ListRow
      flush
      chevron={false}
      trailing={busy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {...rowProps}
    />
  );
}
