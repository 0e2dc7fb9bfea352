import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/theme';

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = space.sm, align = 'center', justify, wrap, style, ...rest }: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap,
  };
  return <View {...rest} style={[layout, style]} />;
}
